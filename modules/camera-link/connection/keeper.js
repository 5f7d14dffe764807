import { abortedFailure, untilAborted } from "../../transport/index.js";
import { failure } from "../failures.js";
import { deferred } from "../promises.js";

/**
 * Keeps at most one channel of a kind. Everyone who needs it shares one `open`,
 * and the next never starts before the last has been cleaned up.
 */
export function createKeeper({ open, onUp, onLost, onFailed, cleanUp }) {
  let current = null;
  let lastFailure = null;
  let cleanedUp = Promise.resolve();

  async function live(attempt) {
    const { signal } = attempt.controller;
    let error = null;
    try {
      if (!signal.aborted) attempt.channel = await open(signal);
      if (signal.aborted) throw abortedFailure();
      onUp();
      attempt.up.resolve(attempt.channel);
      await untilAborted(attempt.channel.closed, signal);
    } catch (thrown) {
      error = thrown;
    }

    if (current === attempt) {
      current = null;
      lastFailure = error;
      if (error) onFailed(error);
      else onLost();
    }
    attempt.up.reject(error);
    await cleanUp(attempt.channel, error);
  }

  function need() {
    if (!current) {
      const attempt = { controller: new AbortController(), up: deferred() };
      current = attempt;
      lastFailure = null;
      cleanedUp = cleanedUp.then(() => live(attempt));
    }
    return current.up.promise;
  }

  /** Like `need`, but only waits for a channel that is already on its way. */
  async function whenUp(signal) {
    if (!current) throw lastFailure ?? failure("notConnected");
    return untilAborted(current.up.promise, signal);
  }

  function drop() {
    current?.controller.abort();
    current = null;
    return cleanedUp;
  }

  return { need, whenUp, drop, channel: () => current?.channel ?? null };
}
