import { createStore } from "zustand/vanilla";
import { createRadio } from "./bluetooth/radio.js";
import { createActions } from "./connection/actions.js";
import { createHolds } from "./connection/holds.js";
import { createSession } from "./connection/session.js";
import { IDLE, isConnected, stateFor } from "./connection/state.js";
import { failure } from "./failures.js";
import { createLockouts } from "./pairing/lockouts.js";
import { createPairing } from "./pairing/pairing.js";
import { createStepTimer } from "./stepTimer.js";
import { createPhoneWifi } from "./wifi/phoneWifi.js";

/** The signed-in user's link to one camera at a time. */
export function createCameraLink({ platform, cloud }) {
  const store = createStore(() => IDLE);
  const { timeStep, setForeground } = createStepTimer();
  const radio = createRadio(platform, timeStep);
  const phoneWifi = createPhoneWifi(platform, cloud);
  const parts = { platform, cloud, radio };
  const lockouts = createLockouts();
  let session = null;
  let closed = Promise.resolve();

  const holds = createHolds({
    getCameraId: () => session?.cameraId,
    onUnheld: disconnect,
  });

  const stopWatching = cloud.store.subscribe(({ rows }) => {
    if (session && !rows.camera.has(session.cameraId)) disconnect();
  });

  // While either link is up, the other's failure leaves the camera usable.
  function publish(changes) {
    const state = { ...store.getState(), ...changes };
    store.setState(isConnected(state) ? { ...state, error: null } : state);
  }

  function current() {
    if (!session) throw failure("notConnected");
    return session;
  }

  function disconnect() {
    holds.stopCountdown();
    if (session) {
      closed = session.close();
      session = null;
      store.setState(IDLE);
    }
    return closed;
  }

  async function connect(cameraId) {
    if (session?.cameraId !== cameraId) {
      const opened = createSession(cameraId, {
        ...parts,
        phoneWifi,
        publish,
        previousClosed: disconnect(),
      });
      session = { ...opened, ...createActions(opened) };
      store.setState({ cameraId });
    }
    await session.connect();
  }

  /** Resolves with whether the camera was cleared too. If not, the server will release it. */
  async function removeCamera(cameraId) {
    const canClear = isConnected(stateFor(store.getState(), cameraId));
    const wasCleared = canClear && (await session.clearClaim());
    await cloud.removeCamera(cameraId);
    return wasCleared;
  }

  function stop() {
    stopWatching();
    return disconnect().then(radio.reset);
  }

  return {
    store,
    connect,
    disconnect,
    hold: holds.hold,
    camera: () => current().camera,
    needWifi: async () => current().needWifi(),
    dropWifi: async () => session?.dropWifi(),
    refreshStatus: async () => current().refreshStatus(),
    takePhoto: async () => current().takePhoto(),
    startRecording: async () => current().startRecording(),
    stopRecording: async () => current().stopRecording(),
    changeWifi: async (details) => current().changeWifi(details),
    removeCamera,
    createPairing: () =>
      createPairing({ ...parts, timeStep, lockouts, leaveCamera: disconnect }),
    setForeground,
    stop,
  };
}
