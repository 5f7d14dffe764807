import { registerRootComponent } from "expo";
import App from "../app/App";
import Desk from "./desk/Desk";
import { connectPhone } from "./desk/connectPhone.js";
import { enforceScrollLocks } from "./desk/enforceScrollLocks.js";
import { keepPointerCapture } from "./desk/keepPointerCapture.js";
import { browserStandIns } from "./stand-ins/browser.js";

const DESK_MIN_WIDTH = 1000;

// Browser tests name a workbench of their own.
const workbenchUrl =
  window.workbenchUrl ?? process.env.EXPO_PUBLIC_WORKBENCH_URL;

// Navigation rewrites the address, so the tab remembers which phone it is.
const phoneId =
  new URLSearchParams(location.search).get("phone") ??
  sessionStorage.getItem("phone") ??
  "1";
sessionStorage.setItem("phone", phoneId);

async function showPhone() {
  keepPointerCapture();
  enforceScrollLocks();
  const platform = browserStandIns(await connectPhone(workbenchUrl, phoneId));
  registerRootComponent(() => <App platform={platform} />);
}

if (window.parent === window && window.innerWidth >= DESK_MIN_WIDTH) {
  registerRootComponent(() => (
    <Desk workbenchUrl={workbenchUrl} phoneId={phoneId} />
  ));
} else {
  showPhone();
}
