import { throttle } from "es-toolkit/function";
import { ignore } from "../camera-link/index.js";
import { sleep, untilAborted } from "../transport/index.js";

const REDRAW_MS = 250;
const ITEMS_PER_SLICE = 1000;

/** Keeps a store that changes with every block or file from redrawing as often. */
export const paced = (publish) => throttle(publish, REDRAW_MS);

/** Hands `work` a long list a slice at a time, and lets the screen draw in between. */
export async function inSlices(items, work, size = ITEMS_PER_SLICE) {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await sleep(0);
    await work(items.slice(start, start + size));
  }
}

/** Runs the work for one key in turn, so that a second asker finds the first one's result. */
export function createTurns() {
  const lastByKey = new Map();

  return function inTurn(key, work, signal) {
    const outcome = (lastByKey.get(key) ?? Promise.resolve()).then(work);
    const ended = outcome.catch(ignore).then(() => {
      if (lastByKey.get(key) === ended) lastByKey.delete(key);
    });
    lastByKey.set(key, ended);
    return untilAborted(outcome, signal);
  };
}

/** Runs `load` once, unless it fails: then the next call tries again. */
export function loadOnce(load) {
  let loading = null;
  return () => {
    loading ??= load().catch((error) => {
      loading = null;
      throw error;
    });
    return loading;
  };
}
