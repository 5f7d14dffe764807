import { untilAborted, withDeadline } from "../../transport/index.js";
import { ignore } from "../failures.js";
import { tryFor } from "../promises.js";

const JOIN_LIMIT_SECONDS = 60;
const CALL_LIMIT_MS = 3000;

// Both systems confirm a join by reading the name back, which can fail on a working link.
const INCONCLUSIVE = new Set([
  "android10ImmediatelyDroppedConnection",
  "unableToConnect",
]);

const guarded = (call) => tryFor(CALL_LIMIT_MS, call);

/** Takes the phone onto a camera's hotspot, and gives it its internet back after. */
export function createPhoneWifi({ wifi, device }, cloud) {
  const { manager, requestPermission } = wifi;
  const isAndroid = device.os === "android";
  let wantedSsid = null;
  let binding = null;

  const unbind = () =>
    guarded(() =>
      manager.forceWifiUsageWithOptions(false, { noInternet: false }),
    );

  // With no WiFi the call waits for some, so it is shared, and undone if it comes late.
  async function requestBinding() {
    await manager
      .forceWifiUsageWithOptions(true, { noInternet: true })
      .catch(ignore);
    binding = null;
    if (wantedSsid === null) await unbind();
  }

  /** Android would otherwise send our requests over mobile data. */
  async function bind() {
    if (!isAndroid || wantedSsid === null) return;
    binding ??= requestBinding();
    await guarded(() => binding);
  }

  // Each Android call undoes a different part of a join.
  async function forget(ssid) {
    if (!isAndroid) return guarded(() => manager.disconnectFromSSID(ssid));
    await unbind();
    await guarded(() => manager.disconnect());
    await guarded(() => manager.isRemoveWifiNetwork(ssid));
  }

  async function askToJoin({ ssid, password }) {
    try {
      await manager.connectToProtectedWifiSSID({
        ssid,
        password,
        isWEP: false,
        isHidden: false,
        timeout: JOIN_LIMIT_SECONDS,
      });
    } finally {
      // The system's dialog can be accepted long after we have given up.
      if (wantedSsid === null) await forget(ssid);
    }
  }

  /** Resolves "joined", "refused", or "unsure" where only the camera can tell. */
  async function join(hotspot, signal) {
    await untilAborted(requestPermission(), signal);
    wantedSsid = hotspot.ssid;
    cloud.setPaused(true);

    const limitMs = JOIN_LIMIT_SECONDS * 1000;
    try {
      await withDeadline(limitMs, () => askToJoin(hotspot), { signal });
      return "joined";
    } catch (error) {
      if (signal.aborted) throw error;
      return INCONCLUSIVE.has(error.code) ? "unsure" : "refused";
    }
  }

  async function leave() {
    if (wantedSsid === null) return;
    const ssid = wantedSsid;
    wantedSsid = null;
    await forget(ssid);
    cloud.setPaused(false);
  }

  return { join, bind, leave };
}
