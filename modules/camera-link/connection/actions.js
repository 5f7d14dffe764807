import { withDeadline } from "../../transport/index.js";
import { ignore, isLinkFault } from "../failures.js";
import { shared } from "../promises.js";
import { applyWifi } from "../wifi/cameraWifi.js";

const CLEAR_LIMIT_MS = 8000;

/** What the user can have a session's camera do. */
export function createActions(session) {
  const { control, signal } = session;

  // A refusal is often news as well, such as a card that has filled up.
  async function withFreshStatus(operation, { awaitsStatus = true } = {}) {
    const refreshStatus = () => session.refreshStatus().catch(ignore);
    try {
      await operation();
    } catch (error) {
      if (!isLinkFault(error)) await refreshStatus();
      throw error;
    }
    const statusPromise = refreshStatus();
    if (awaitsStatus) await statusPromise;
  }

  const createCaptureAction = (command, options) =>
    shared(() => withFreshStatus(() => command({ signal }), options));

  async function changeWifi(details) {
    await session.needBluetooth();
    await session.dropWifi();
    await withFreshStatus(() => applyWifi(control, details, signal));
  }

  /** Resolves with whether the camera is known to be unclaimed now. */
  async function clearClaim() {
    const unclaim = (deadline) => control.unclaim({ signal: deadline.signal });
    try {
      await withDeadline(CLEAR_LIMIT_MS, unclaim, { signal });
      return true;
    } catch (error) {
      // The answer to a repeat, when the first try worked but its reply was lost.
      return error.code === "passInvalid";
    }
  }

  return {
    // Only the record button depends on the new status.
    takePhoto: createCaptureAction(control.takePhoto, { awaitsStatus: false }),
    startRecording: createCaptureAction(control.startRecording),
    stopRecording: createCaptureAction(control.stopRecording),
    changeWifi,
    clearClaim,
  };
}
