const SLICE_MS = 8;
const CATCH_UP_MS = 100;
const WAIT_FOR_CONNECTION_MS = 1000;

/**
 * The bandwidth that a camera's transfers share. Each slice books its turn on
 * the link, so a timer that fires late costs no throughput and an idle link earns none.
 */
export function createBandwidth({ tuning, timers }) {
  let bookedUntilMs = 0;

  return async function* pace(chunks) {
    let sentAtMs = Date.now();
    for await (let rest of chunks) {
      while (tuning.bytesPerSecond && rest.length > 0) {
        const bytesPerMs = tuning.bytesPerSecond / 1000;
        const slice = rest.subarray(0, Math.ceil(bytesPerMs * SLICE_MS));
        rest = rest.subarray(slice.length);
        const turnMs = Math.max(
          bookedUntilMs,
          sentAtMs,
          Date.now() - CATCH_UP_MS,
        );
        sentAtMs = turnMs + slice.length / bytesPerMs;
        bookedUntilMs = sentAtMs;
        await timers.wait(sentAtMs - Date.now());
        yield slice;
      }
      if (rest.length > 0) yield rest;
    }
  };
}

/** How many requests a camera serves at once. */
export function createConnectionLimit({ tuning, timers }) {
  const served = new Set();
  const waiting = new Map();
  let peak = 0;

  function serve(request) {
    served.add(request);
    peak = Math.max(peak, served.size);
  }

  /** Resolves to whether the request got its turn. */
  async function enter(request) {
    if (served.size < tuning.maxConnections) {
      serve(request);
      return true;
    }
    let cancelTimer;
    await new Promise((stopWaiting) => {
      waiting.set(request, stopWaiting);
      cancelTimer = timers.after(WAIT_FOR_CONNECTION_MS, stopWaiting);
    });
    cancelTimer();
    waiting.delete(request);
    return served.has(request);
  }

  function leave(request) {
    waiting.delete(request);
    if (!served.delete(request) || waiting.size === 0) return;
    const [[next, stopWaiting]] = waiting;
    waiting.delete(next);
    serve(next);
    stopWaiting();
  }

  return { enter, leave, peak: () => peak };
}
