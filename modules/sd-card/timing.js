import { throttle } from "es-toolkit/function";
import { ignore, isLinkFault } from "../camera-link/index.js";
import { backoffDelay, sleep, untilAborted } from "../transport/index.js";

const REDRAW_MS = 250;
const MAX_TRIES = 4;
const RETRY_BACKOFF = { baseMs: 400 };
const PASSING_FAULTS = new Set(["damaged", "unreadable", "serviceUnavailable"]);

/** Keeps a store that changes with every block or file from redrawing as often. */
export const paced = (publish) => throttle(publish, REDRAW_MS);

const mayPass = (error) => isLinkFault(error) || PASSING_FAULTS.has(error.code);

/** Repeats `work` after a passing fault. Calling `advanced` gives it all its tries back. */
export async function persevere(work, signal) {
  let failures = 0;
  const advanced = () => {
    failures = 0;
  };

  for (;;) {
    try {
      return await work(advanced);
    } catch (error) {
      failures += 1;
      if (failures === MAX_TRIES || !mayPass(error)) throw error;
    }
    await sleep(backoffDelay(failures - 1, RETRY_BACKOFF), signal);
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
