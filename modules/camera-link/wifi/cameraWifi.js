import { sleep } from "../../transport/index.js";
import { failure } from "../failures.js";

const POLL_MS = 500;
const START_LIMIT_MS = 90_000;

/** Follows a camera's WiFi from its first report until it has stopped starting. */
async function followWifi(control, firstReport, signal) {
  const giveUpAt = Date.now() + START_LIMIT_MS;
  let report = firstReport;

  while (report.phase === "starting" && Date.now() < giveUpAt) {
    await sleep(POLL_MS, signal);
    report = await control.readWifi({ signal });
  }
  return report;
}

/** The report of a woken camera's WiFi, once it is ready. */
export async function awaitWifi(control, firstReport, signal) {
  const report = await followWifi(control, firstReport, signal);
  if (report.phase === "ready") return report;
  // The hotspot closes if the app is suspended and sends no keep-alive.
  if (report.phase === "off") throw failure("hotspotClosed");
  throw failure(report.error ? "offItsNetwork" : "wifiDidNotStart");
}

/** Gives a camera the WiFi form's values, and hears whether a network let it in. */
export async function applyWifi(control, details, signal) {
  const { wifiMode: mode, wifiSsid: ssid, wifiPassword: password } = details;
  const report = await control.setWifi({ mode, ssid, password }, { signal });
  if (mode === "hotspot") return;

  const { phase, error } = await followWifi(control, report, signal);
  if (phase !== "ready") throw failure(error ?? "wifiDidNotStart");
}
