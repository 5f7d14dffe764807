import { createStore } from "zustand/vanilla";
import { failure, ignore } from "../failures.js";
import { createEnrolment } from "./enrolment.js";
import { withSighting } from "./nearby.js";

const FAILURES_BEFORE_HINT = 2;
const LOCKOUT_SECONDS = 60;

// The user can put these right without starting again.
const MISTAKES = new Set([
  "wrongCode",
  "wrongPassword",
  "networkNotFound",
  "wifiDidNotStart",
]);

const FRESH_ATTEMPT = {
  state: "idle",
  busy: true,
  error: null,
  cameras: [],
  chosen: null,
  record: null,
  blockedUntil: 0,
  hasWifi: false,
};

export const shouldToggleBluetooth = ({ failures }) =>
  failures >= FAILURES_BEFORE_HINT;

/**
 * idle → scanning → connecting → authenticating → provisioning → done, or
 * failed from any of them. While not `busy`, a state waits for the user.
 */
export function createPairing(parts) {
  const { radio, lockouts, leaveCamera } = parts;
  const store = createStore(() => ({
    ...FRESH_ATTEMPT,
    attempt: 0,
    failures: 0,
  }));
  let attempt = null;
  let working = Promise.resolve();

  const oneMoreFailure = () => ({ failures: store.getState().failures + 1 });

  function outcomeOf(error) {
    if (error.code === "lockedOut") {
      const seconds = error.retryAfterSeconds ?? LOCKOUT_SECONDS;
      const blockedUntil = Date.now() + seconds * 1000;
      lockouts.set(store.getState().chosen.serial, blockedUntil);
      return { blockedUntil };
    }
    if (MISTAKES.has(error.code)) return { error };
    return { error, state: "failed", ...oneMoreFailure() };
  }

  /** Steps never overlap, and those of an attempt that has ended change nothing. */
  function run(step) {
    const own = attempt;
    const { signal } = own.controller;
    const publish = (changes) => signal.aborted || store.setState(changes);

    publish({ busy: true, error: null });
    working = working
      .then(() => !signal.aborted && step({ own, signal, publish }))
      .catch((error) => !signal.aborted && outcomeOf(error))
      .then((outcome) => {
        if (outcome?.state === "failed") own.enrolment?.close();
        publish({ ...outcome, busy: false });
      });
    return working;
  }

  /** Runs a step only while the session is waiting for it, so a double tap is harmless. */
  function answer(expectedState, step) {
    const { state, busy } = store.getState();
    return state === expectedState && !busy ? run(step) : working;
  }

  async function scan({ own, signal, publish }) {
    await radio.scan({
      signal,
      onStart(stop) {
        own.stopScan = stop;
        publish({ state: "scanning" });
      },
      onSighting(sighting) {
        const { cameras } = store.getState();
        const updated = withSighting(cameras, sighting);
        if (updated !== cameras) publish({ cameras: updated });
      },
    });

    const { cameras, chosen } = store.getState();
    if (cameras.length === 0) throw failure("cameraNotFound");
    return chosen ? null : oneMoreFailure();
  }

  function endAttempt() {
    const ending = attempt;
    ending?.controller.abort();
    working = working.then(() => ending?.enrolment?.close());
    return working;
  }

  /** Also Retry: every attempt starts on a new Bluetooth client with nothing cached. */
  async function start() {
    endAttempt();
    attempt = { controller: new AbortController() };
    const { signal } = attempt.controller;
    store.setState((session) => ({
      ...FRESH_ATTEMPT,
      attempt: session.attempt + 1,
    }));

    await run(async (context) => {
      await leaveCamera();
      await radio.reset();
      return scan(context);
    });
    if (!signal.aborted && store.getState().error?.code === "bluetoothOff") {
      radio.untilPoweredOn(signal).then(start, ignore);
    }
  }

  function choose(serial) {
    const { state, cameras } = store.getState();
    if (state !== "scanning") return working;

    const chosen = cameras.find((camera) => camera.serial === serial);
    store.setState({ state: "connecting", chosen });
    attempt.stopScan();

    return run(async ({ own, signal }) => {
      own.enrolment = createEnrolment({ ...parts, signal }, chosen);
      await own.enrolment.connect();
      const blockedUntil = lockouts.get(serial) ?? 0;
      return { state: "authenticating", blockedUntil };
    });
  }

  const submitCode = (code) =>
    answer("authenticating", async ({ own }) => {
      if (Date.now() < store.getState().blockedUntil) return null;
      const record = await own.enrolment.authenticate(code);
      return { state: "provisioning", record };
    });

  const submitWifi = (details) =>
    answer("provisioning", async ({ own }) => {
      await own.enrolment.provision(details);
      return { hasWifi: true };
    });

  /** Needs no camera, so a failure is the form's to show and the session stays put. */
  async function finish(details) {
    const cameraId = await attempt.enrolment.save(details);
    await endAttempt();
    store.setState({ state: "done" });
    return cameraId;
  }

  return {
    store,
    start,
    choose,
    submitCode,
    submitWifi,
    finish,
    close: endAttempt,
  };
}
