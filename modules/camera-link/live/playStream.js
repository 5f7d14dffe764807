import { withDeadline } from "../../transport/index.js";

const FIRST_FRAME_MS = 5000;
/** After this long without a report, the picture is no longer called live. */
const LATE_MS = 1250;
/** After this long without one, or with frames this old, the stream counts as dropped. */
const STALLED_MS = 3000;

/**
 * One connection to a camera's stream, which settles when it has ended or
 * stalled. The silences are timed here, because a page that hangs cannot tell.
 */
export async function playStream(
  stream,
  { signal, onPage, onPicture, onLate },
) {
  const clockOffsetMs = await stream.measureClockOffset({ signal });
  let isOver = false;
  let lateTimer;

  // A new connection empties whatever has queued on the way, and measures the clock again.
  function freshPictureIn(text) {
    const report = stream.readReport(text);
    if (!report) return null;

    const { ageMs, ...figures } = report;
    const latencyMs = ageMs + clockOffsetMs;
    if (Math.abs(latencyMs) > STALLED_MS) return null;
    return { ...figures, latencyMs: Math.max(0, latencyMs) };
  }

  const openPage = ({ allow }) =>
    new Promise((end) => {
      function onMessage(text) {
        const picture = !isOver && freshPictureIn(text);
        if (!picture) return end();

        allow(STALLED_MS);
        clearTimeout(lateTimer);
        lateTimer = setTimeout(onLate, LATE_MS);
        onPicture(picture);
      }
      onPage({ source: stream.source(), onMessage, onCrash: end });
    });

  try {
    await withDeadline(FIRST_FRAME_MS, openPage, { signal });
  } finally {
    isOver = true;
    clearTimeout(lateTimer);
  }
}
