import { ignore } from "../failures.js";

// The user can put these right on the spot, so they go back to the form that sent them.
const MISTAKES = new Set([
  "wrongCode",
  "lockedOut",
  "wrongPassword",
  "networkNotFound",
  "wifiDidNotStart",
]);

/** Runs an attempt's steps in turn. Once it has ended, they change nothing. */
export function createSteps({ store, inTurn, onFailed }) {
  const lifetime = new AbortController();
  const { signal } = lifetime;

  function publish(changes) {
    if (!signal.aborted) store.setState(changes);
  }

  async function take(step) {
    if (signal.aborted) return;
    try {
      publish({ busy: false, ...(await step()) });
    } catch (error) {
      if (signal.aborted) return;
      if (!MISTAKES.has(error.code)) return onFailed(error);
      publish({ busy: false });
      throw error;
    }
  }

  /** A step resolves with its changes to the session. */
  function run(step) {
    publish({ busy: true });
    return inTurn(() => take(step));
  }

  /** Runs a step only while the session is waiting for it, so a double tap is harmless. */
  function answer(expectedState, step) {
    const { state, busy } = store.getState();
    return state === expectedState && !busy ? run(step) : inTurn(ignore);
  }

  function end(cleanUp) {
    lifetime.abort();
    return inTurn(cleanUp);
  }

  return { signal, publish, run, answer, end };
}
