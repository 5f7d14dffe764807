import account from "./account/routes";
import cameras from "./cameras/routes";
import dashboard from "./dashboard/routes";
import files from "./files/routes";
import invitations from "./invitations/routes";
import live from "./live/routes";
import pairing from "./pairing/routes";
import placement from "./placement/routes";
import settings from "./settings/routes";
import sharing from "./sharing/routes";
import sites from "./sites/routes";

/** Every screen behind sign-in. Those with a `tabIcon` are the tabs, in this order. */
export default [
  ...cameras,
  ...sites,
  ...invitations,
  ...account,
  ...pairing,
  ...dashboard,
  ...live,
  ...files,
  ...placement,
  ...settings,
  ...sharing,
];
