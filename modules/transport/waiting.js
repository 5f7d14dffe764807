import { abortedFailure, Failure } from "./failure.js";

/** Settles as `promise` does, or rejects as soon as `signal` aborts. */
export function untilAborted(promise, signal) {
  if (!signal) return promise;

  return new Promise((resolve, reject) => {
    const abort = () => reject(abortedFailure());
    if (signal.aborted) abort();
    else signal.addEventListener("abort", abort, { once: true });

    promise
      .then(resolve, reject)
      .then(() => signal.removeEventListener("abort", abort));
  });
}

export async function sleep(ms, signal) {
  let timer;
  const elapsed = new Promise((resolve) => {
    timer = setTimeout(resolve, ms);
  });
  try {
    await untilAborted(elapsed, signal);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Gives `work` a time limit, which it can restart with `extend()` or replace
 * with `allow(ms)`. Native calls can hang even when aborted, so the work is
 * raced and not only signalled.
 */
export async function withDeadline(ms, work, { signal } = {}) {
  if (signal?.aborted) throw abortedFailure();

  const controller = new AbortController();
  let timer;
  let settled = false;

  const outcome = new Promise((resolve, reject) => {
    const expire = () =>
      reject(new Failure("timeout", "There was no answer in time."));
    const allow = (moreMs) => {
      clearTimeout(timer);
      if (!settled) timer = setTimeout(expire, moreMs);
    };
    const extend = () => allow(ms);
    const run = async () => work({ signal: controller.signal, extend, allow });

    extend();
    run().then(resolve, reject);
  });

  try {
    return await untilAborted(outcome, signal);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    settled = true;
    clearTimeout(timer);
  }
}
