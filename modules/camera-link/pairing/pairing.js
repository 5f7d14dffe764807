import { createStore } from "zustand/vanilla";
import { failure, ignore } from "../failures.js";
import { createEnrolment } from "./enrolment.js";
import { withSighting } from "./nearby.js";

const FAILURES_BEFORE_HINT = 2;

// The user can put these right on the spot, so they go back to the form that sent them.
const MISTAKES = new Set([
  "wrongCode",
  "lockedOut",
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
  const { radio, leaveCamera } = parts;
  const store = createStore(() => ({
    ...FRESH_ATTEMPT,
    attempt: 0,
    failures: 0,
  }));
  let attempt = null;
  let working = Promise.resolve();

  const oneMoreFailure = () => ({ failures: store.getState().failures + 1 });

  /** Steps never overlap, and those of an attempt that has ended change nothing. */
  function run(step) {
    const own = attempt;
    const { signal } = own.controller;
    const publish = (changes) => signal.aborted || store.setState(changes);

    async function takeStep() {
      if (signal.aborted) return;
      try {
        const changes = await step({ own, signal, publish });
        publish({ busy: false, ...changes });
      } catch (error) {
        if (MISTAKES.has(error.code)) {
          publish({ busy: false });
          throw error;
        }
        own.enrolment?.close();
        publish({ busy: false, state: "failed", error, ...oneMoreFailure() });
      }
    }

    publish({ busy: true });
    const taken = working.then(takeStep);
    working = taken.catch(ignore);
    return taken;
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
    return chosen ? { busy: true } : oneMoreFailure();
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
      const info = await own.enrolment.connect();
      const blockedUntil = own.enrolment.blockedUntil();
      return { state: "authenticating", info, blockedUntil };
    });
  }

  const submitCode = (code) =>
    answer("authenticating", async ({ own, publish }) => {
      try {
        const record = await own.enrolment.authenticate(code);
        return { state: "provisioning", record };
      } finally {
        publish({ blockedUntil: own.enrolment.blockedUntil() });
      }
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
    store.setState({ state: "done", cameraId });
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
