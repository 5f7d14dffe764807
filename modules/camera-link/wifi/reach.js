import { failure } from "../failures.js";

// Long enough for the user to answer iOS's question about the local network.
const ANSWER_LIMIT_MS = { joined: 30_000, unsure: 8000, network: 15_000 };
const BY_HAND_LIMIT_MS = 300_000;

/** Gets this phone through to WiFi that a camera reports as ready. */
export function createReach({ phoneWifi, probe, publish, getControl }) {
  async function check({ origin }, way, signal) {
    publish({ wifi: "checking" }, signal);
    await phoneWifi.bind();
    return probe.repeatedly(origin, { limitMs: ANSWER_LIMIT_MS[way], signal });
  }

  async function throughNetwork(report, signal) {
    const info = await check(report, "network", signal);
    if (!info) throw failure("networkUnreachable");
    return info;
  }

  async function byHand({ origin }, signal) {
    // No keep-alive is sent while the user is away in the system's settings.
    async function beforeEach() {
      const { ssid, password } = await getControl().wakeWifi({ signal });
      publish({ wifi: "manual", hotspot: { ssid, password } }, signal);
      await phoneWifi.bind();
    }

    const limitMs = BY_HAND_LIMIT_MS;
    const info = await probe.repeatedly(origin, {
      limitMs,
      signal,
      beforeEach,
    });
    if (!info) throw failure("hotspotUnreachable");
    return info;
  }

  async function throughHotspot(report, signal) {
    publish({ wifi: "joining" }, signal);
    const outcome = await phoneWifi.join(report, signal);

    const info =
      outcome !== "refused" && (await check(report, outcome, signal));
    if (info) return info;
    if (outcome === "joined") throw failure("hotspotUnreachable");

    // A revocation list changes the password, and any phone may just have brought one.
    const { password } = await getControl().readWifi({ signal });
    if (password === report.password) return byHand(report, signal);
    return throughHotspot({ ...report, password }, signal);
  }

  /** Resolves with the camera's info once it has answered with its own serial. */
  return (report, signal) =>
    report.mode === "hotspot"
      ? throughHotspot(report, signal)
      : throughNetwork(report, signal);
}
