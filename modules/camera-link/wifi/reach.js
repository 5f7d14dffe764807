import { failure, ignore } from "../failures.js";

// Long enough for the user to answer iOS's question about the local network.
const ANSWER_LIMIT_MS = { joined: 30_000, unsure: 8000, network: 15_000 };
const BY_HAND_LIMIT_MS = 300_000;

/** Gets this phone through to WiFi that a camera reports as ready. */
export function createReach({ phoneWifi, probe, publish, getControl }) {
  async function throughNetwork({ origin }, signal) {
    publish({ wifi: "checking" }, signal);
    const limitMs = ANSWER_LIMIT_MS.network;
    const info = await probe.repeatedly(origin, { limitMs, signal });
    if (!info) throw failure("networkUnreachable");
    return info;
  }

  function byHand({ origin, ssid, password }, signal) {
    publish({ wifi: "manual", hotspot: { ssid, password } }, signal);
    return probe.repeatedly(origin, {
      limitMs: BY_HAND_LIMIT_MS,
      signal,
      async beforeEach() {
        // No keep-alive is sent while the user is away in the system's settings.
        await getControl().wakeWifi({ signal }).catch(ignore);
        await phoneWifi.bind();
      },
    });
  }

  async function throughHotspot(report, signal) {
    publish({ wifi: "joining" }, signal);
    const outcome = await phoneWifi.join(report, signal);

    let info = null;
    if (outcome !== "refused") {
      publish({ wifi: "checking" }, signal);
      await phoneWifi.bind();
      const limitMs = ANSWER_LIMIT_MS[outcome];
      info = await probe.repeatedly(report.origin, { limitMs, signal });
    }
    if (outcome !== "joined") info ??= await byHand(report, signal);

    if (!info) throw failure("hotspotUnreachable");
    return info;
  }

  /** Resolves with the camera's info once it has answered with its own serial. */
  return (report, signal) =>
    report.mode === "hotspot"
      ? throughHotspot(report, signal)
      : throughNetwork(report, signal);
}
