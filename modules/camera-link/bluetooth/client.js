import { untilAborted } from "../../transport/index.js";
import { failure } from "../failures.js";
import { tryFor } from "../promises.js";

const START_LIMIT_MS = 10_000;
const DESTROY_LIMIT_MS = 2000;

const CODE_BY_STATE = {
  PoweredOff: "bluetoothOff",
  Unauthorized: "bluetoothDenied",
  Unsupported: "bluetoothUnsupported",
};

const isPoweredOn = (state) => state === "PoweredOn";
const isSettled = (state) => isPoweredOn(state) || state in CODE_BY_STATE;

/** Owns the one BleManager: made at first need, and replaced whole by `reset`. */
export function createClient({ BleManager, requestPermission }, timeStep) {
  let manager = null;
  let resets = Promise.resolve();

  async function waitForState(isWanted, signal) {
    let subscription;
    const reached = new Promise((resolve, reject) => {
      const consider = (state) => isWanted(state) && resolve(state);
      subscription = manager.onStateChange(consider);
      manager.state().then(consider, reject);
    });
    try {
      return await untilAborted(reached, signal);
    } finally {
      subscription.remove();
    }
  }

  /** The manager, once Bluetooth is allowed and on. */
  async function ready(signal) {
    const allowed = await untilAborted(requestPermission(), signal);
    if (!allowed) throw failure("bluetoothDenied");

    await untilAborted(resets, signal);
    manager ??= new BleManager();
    const state = await timeStep(START_LIMIT_MS, signal, (stepSignal) =>
      waitForState(isSettled, stepSignal),
    );
    if (!isPoweredOn(state)) throw failure(CODE_BY_STATE[state]);
    return manager;
  }

  async function destroy() {
    if (!manager) return;
    const dying = manager;
    manager = null;
    await tryFor(DESTROY_LIMIT_MS, () => dying.destroy());
    // After a destroy that failed or hung, the constructor would hand it back for good.
    BleManager.sharedInstance = null;
  }

  function reset() {
    resets = resets.then(destroy);
    return resets;
  }

  return {
    ready,
    reset,
    untilPoweredOn: (signal) => waitForState(isPoweredOn, signal),
  };
}
