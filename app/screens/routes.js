import cameras from "./cameras/routes";
import files from "./files/routes";
import pairing from "./pairing/routes";

/** Every screen behind sign-in. Those with a `tabIcon` are the tabs, in this order. */
export default [...cameras, ...pairing, ...files];
