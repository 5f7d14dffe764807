import { createControl } from "./control.js";
import { streamPage } from "./streamPage.js";

const CLOCK_READINGS = 3;

/** What the page posted, or null if it says that the stream has ended. */
function readReport(text) {
  const report = JSON.parse(text);
  return report.ended ? null : report;
}

export function createStream(wire) {
  const { readStatus } = createControl(wire);

  /** The quickest of a few round trips leaves the least doubt about when the clock was read. */
  async function measureClockOffset({ signal }) {
    let best = { tripMs: Infinity };
    for (let reading = 0; reading < CLOCK_READINGS; reading += 1) {
      const askedAt = Date.now();
      const { clockOffsetMs } = await readStatus({ wifiOnly: true, signal });
      const tripMs = Date.now() - askedAt;
      if (tripMs < best.tripMs) best = { tripMs, clockOffsetMs };
    }
    return best.clockOffsetMs;
  }

  /** For a web view. On the camera's own origin it meets neither CORS nor mixed content. */
  function source() {
    const url = wire.urlFor("/stream");
    const { Authorization } = wire.headers();
    return {
      html: streamPage({ url, headers: { Authorization } }),
      baseUrl: `${wire.origin}/`,
    };
  }

  return { measureClockOffset, source, readReport };
}
