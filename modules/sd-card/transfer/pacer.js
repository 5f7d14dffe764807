import { clamp } from "es-toolkit/math";
import { untilAborted } from "../../transport/index.js";

// The lead must outlast the camera's pause before it answers. A thumbnail may wait as long.
const MIN_LEAD_MS = 200;
const PAUSES_PER_LEAD = 3;
const PAUSES_KEPT = 8;
const MIN_BLOCK_BYTES = 128 * 1024;
const MAX_BLOCK_BYTES = 4 * 1024 * 1024;
// With one connection nothing hides the wait before a block, so there are fewer of them.
const LONE_CONNECTION_FACTOR = 10;

/**
 * Decides when to ask for the next block, and for how much. Asking just before
 * the bytes on order run out keeps the link full with the fewest connections,
 * and keeps requests from all ending, and so all waiting, together.
 */
export function createPacer(speedometer) {
  const waiting = new Set();
  let bytesOnOrder = 0;
  let pausesMs = [];
  let leadMs = MIN_LEAD_MS;

  // The shortest pause is the camera's own; longer ones include a wait for a connection.
  function notePause(ms) {
    pausesMs = [...pausesMs, ms].slice(-PAUSES_KEPT);
    leadMs = Math.max(MIN_LEAD_MS, PAUSES_PER_LEAD * Math.min(...pausesMs));
  }

  const bytesIn = (ms) =>
    clamp(
      (speedometer.expected() * ms) / 1000,
      MIN_BLOCK_BYTES,
      MAX_BLOCK_BYTES,
    );

  function admitWaiting() {
    for (const admit of waiting) {
      if (bytesOnOrder >= bytesIn(leadMs)) return;
      waiting.delete(admit);
      admit();
    }
  }

  /** Splits what is left of a file evenly, so that no request is spent on a sliver. */
  function blockLength(bytesLeft, connections) {
    const factor = connections > 1 ? 1 : LONE_CONNECTION_FACTOR;
    const blocks = Math.round(bytesLeft / bytesIn(leadMs * factor));
    return Math.ceil(bytesLeft / Math.max(1, blocks));
  }

  function place(length) {
    const placedAt = Date.now();
    let due = length;
    bytesOnOrder += length;

    function strikeOff(bytes) {
      due -= bytes;
      bytesOnOrder -= bytes;
      admitWaiting();
    }

    function received(bytes) {
      if (due === length) notePause(Date.now() - placedAt);
      strikeOff(Math.min(bytes, due));
    }

    return { received, close: () => strikeOff(due) };
  }

  /** Resolves when it is time to ask for `length` bytes. The order must be closed. */
  async function order(length, signal) {
    let admit;
    const admitted = new Promise((resolve) => {
      admit = () => resolve(place(length));
    });
    waiting.add(admit);
    admitWaiting();

    try {
      return await untilAborted(admitted, signal);
    } catch (error) {
      waiting.delete(admit);
      admitted.then((placed) => placed.close());
      throw error;
    }
  }

  return { blockLength, order };
}
