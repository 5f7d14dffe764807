import { clamp } from "es-toolkit/math";
import { untilAborted } from "../../transport/index.js";

// A block must outlast the camera's pause before it answers. A thumbnail may wait as long.
const MIN_BLOCK_MS = 200;
const PAUSES_PER_BLOCK = 3;
const PAUSES_PER_LEAD = 1.5;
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
  let pauseMs = MIN_BLOCK_MS / PAUSES_PER_BLOCK;

  // The shortest pause is the camera's own; longer ones include a wait for a connection.
  function notePause(ms) {
    pausesMs = [...pausesMs, ms].slice(-PAUSES_KEPT);
    pauseMs = Math.min(...pausesMs);
  }

  const bytesIn = (ms) => (speedometer.expected() * ms) / 1000;

  function blockBytes(factor = 1) {
    const ms = Math.max(MIN_BLOCK_MS, PAUSES_PER_BLOCK * pauseMs) * factor;
    return clamp(bytesIn(ms), MIN_BLOCK_BYTES, MAX_BLOCK_BYTES);
  }

  // A whole block's lead would set several small files off together.
  const leadFor = (length) =>
    Math.min(
      blockBytes(),
      Math.max(length, bytesIn(PAUSES_PER_LEAD * pauseMs)),
    );

  function admitWaiting() {
    for (const next of waiting) {
      if (bytesOnOrder >= leadFor(next.length)) return;
      waiting.delete(next);
      next.admit(place(next.length));
    }
  }

  /** Splits what is left of a file evenly, so that no request is spent on a sliver. */
  function blockLength(bytesLeft, connections) {
    const factor = connections > 1 ? 1 : LONE_CONNECTION_FACTOR;
    const blocks = Math.round(bytesLeft / blockBytes(factor));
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
    const wish = { length };
    const admitted = new Promise((resolve) => {
      wish.admit = resolve;
    });
    waiting.add(wish);
    admitWaiting();

    try {
      return await untilAborted(admitted, signal);
    } catch (error) {
      waiting.delete(wish);
      admitted.then((placed) => placed.close());
      throw error;
    }
  }

  return { blockLength, order };
}
