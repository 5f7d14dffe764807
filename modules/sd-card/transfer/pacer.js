import { clamp } from "es-toolkit/math";
import { untilAborted } from "../../transport/index.js";

// Longer than a camera takes to start answering, and short enough for a thumbnail to wait.
const LEAD_SECONDS = 0.2;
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

  const bytesIn = (seconds) =>
    clamp(
      Math.round(speedometer.expected() * seconds),
      MIN_BLOCK_BYTES,
      MAX_BLOCK_BYTES,
    );

  function admitWaiting() {
    for (const admit of waiting) {
      if (bytesOnOrder >= bytesIn(LEAD_SECONDS)) return;
      waiting.delete(admit);
      admit();
    }
  }

  /** Splits what is left of a file evenly, so that no request is spent on a sliver. */
  function blockLength(bytesLeft, connections) {
    const factor = connections > 1 ? 1 : LONE_CONNECTION_FACTOR;
    const blocks = Math.round(bytesLeft / bytesIn(LEAD_SECONDS * factor));
    return Math.ceil(bytesLeft / Math.max(1, blocks));
  }

  /** Resolves when it is time to ask for `length` bytes. The order must be closed. */
  async function order(length, signal) {
    let due = 0;
    let admit;

    function received(bytes) {
      const counted = Math.min(bytes, due);
      due -= counted;
      bytesOnOrder -= counted;
      admitWaiting();
    }
    const close = () => received(due);

    const admitted = new Promise((resolve) => {
      admit = () => {
        due = length;
        bytesOnOrder += length;
        resolve();
      };
    });
    waiting.add(admit);
    admitWaiting();

    try {
      await untilAborted(admitted, signal);
    } catch (error) {
      waiting.delete(admit);
      close();
      throw error;
    }
    return { received, close };
  }

  return { blockLength, order };
}
