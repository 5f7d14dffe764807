import { failure, ignore } from "../failures.js";
import { createEnrolment } from "./enrolment.js";
import { withSighting } from "./nearby.js";
import { createSteps } from "./steps.js";

/** One go at pairing, on a new Bluetooth client with nothing cached. */
export function createAttempt(parts, { store, inTurn, retry }) {
  const { radio, leaveCamera } = parts;
  const steps = createSteps({ store, inTurn, onFailed });
  const { signal, publish } = steps;
  let stopScan = null;
  let enrolment = null;

  const oneMoreFailure = () => ({ failures: store.getState().failures + 1 });

  function onFailed(error) {
    enrolment?.close();
    publish({ busy: false, state: "failed", error, ...oneMoreFailure() });
    if (error.code === "bluetoothOff") {
      radio.untilPoweredOn(signal).then(retry, ignore);
    }
  }

  function list(sighting) {
    const { cameras } = store.getState();
    const updated = withSighting(cameras, sighting);
    if (updated !== cameras) publish({ cameras: updated });
  }

  async function search() {
    await leaveCamera();
    await radio.reset();
    await radio.scan({
      signal,
      onSighting: list,
      onStart(stop) {
        stopScan = stop;
        publish({ state: "scanning" });
      },
    });

    const { cameras, chosen } = store.getState();
    if (cameras.length === 0) throw failure("cameraNotFound");
    // Finding only the neighbours' cameras is a failure too, but the list stays.
    return chosen ? { busy: true } : oneMoreFailure();
  }

  async function choose(serial) {
    const { state, cameras } = store.getState();
    if (state !== "scanning") return;

    const chosen = cameras.find((camera) => camera.serial === serial);
    enrolment = createEnrolment({ ...parts, signal }, chosen);
    publish({ state: "connecting", chosen });
    stopScan();

    await steps.run(async () => ({
      state: "authenticating",
      info: await enrolment.connect(),
      blockedUntil: enrolment.blockedUntil(),
    }));
  }

  const submitCode = (code) =>
    steps.answer("authenticating", async () => {
      try {
        const record = await enrolment.authenticate(code);
        return { state: "provisioning", record };
      } finally {
        publish({ blockedUntil: enrolment.blockedUntil() });
      }
    });

  const submitWifi = (details) =>
    steps.answer("provisioning", async () => {
      await enrolment.provision(details);
      return { hasWifi: true };
    });

  const end = () => steps.end(() => enrolment?.close());

  /** Needs no camera, so a failure is the form's to show and the session stays put. */
  async function finish(details) {
    const cameraId = await enrolment.saveCamera(details);
    await end();
    store.setState({ state: "done", cameraId });
  }

  return {
    search: () => steps.run(search),
    choose,
    submitCode,
    submitWifi,
    finish,
    end,
    abandon: () => steps.end(() => enrolment?.cancelEnrolment()),
  };
}
