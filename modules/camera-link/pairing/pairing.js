import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { createAttempt } from "./attempt.js";

const FAILURES_BEFORE_HINT = 2;

const FRESH_ATTEMPT = {
  state: "idle",
  busy: true,
  error: null,
  cameras: [],
  chosen: null,
  info: null,
  record: null,
  blockedUntil: 0,
  hasWifi: false,
  cameraId: null,
};

export const shouldToggleBluetooth = ({ failures }) =>
  failures >= FAILURES_BEFORE_HINT;

/**
 * idle → scanning → connecting → authenticating → provisioning → done, or
 * failed from any of them. While not `busy`, a state waits for the user.
 */
export function createPairing(parts) {
  const store = createStore(() => ({
    ...FRESH_ATTEMPT,
    attempt: 0,
    failures: 0,
  }));
  // Shared, so that an attempt's first step waits for the last one's clean-up.
  const inTurn = pLimit(1);
  // Camera names by serial. Shared, because a claim outlives the attempt that made it.
  const unsavedClaims = new Map();
  let attempt = null;

  /** Also Retry: resets the session, except for its failure count. */
  function start() {
    attempt?.end();
    attempt = createAttempt(
      { ...parts, unsavedClaims },
      { store, inTurn, retry: start },
    );
    store.setState((session) => ({
      ...FRESH_ATTEMPT,
      attempt: session.attempt + 1,
    }));
    return attempt.search();
  }

  /** Resolves with the names of cameras whose unsaved claim could not be cleared. */
  async function close() {
    await attempt?.abandon();
    return [...unsavedClaims.values()];
  }

  return {
    store,
    start,
    choose: (serial) => attempt.choose(serial),
    submitCode: (code) => attempt.submitCode(code),
    submitWifi: (details) => attempt.submitWifi(details),
    finish: (details) => attempt.finish(details),
    close,
  };
}
