import { withDeadline } from "../transport/index.js";
import { failure, ignore } from "./failures.js";

const DIALOG_LIMIT_MS = 120_000;

/**
 * Times the camera, never the user. A system dialog takes the app out of the
 * foreground, so a step's limit starts afresh when the app comes back.
 */
export function createStepTimer() {
  const deadlines = new Set();

  /** Settles only once `work(signal)` has, so that its clean-up is done. */
  async function timeStep(limitMs, signal, work) {
    let working;
    function start(deadline) {
      deadlines.add(deadline);
      working = work(deadline.signal).finally(() => deadlines.delete(deadline));
      return working;
    }

    try {
      return await withDeadline(limitMs, start, { signal });
    } catch (error) {
      await working?.catch(ignore);
      throw error.code === "timeout" ? failure("timeout") : error;
    }
  }

  function setForeground(isInFront) {
    for (const deadline of deadlines) {
      if (isInFront) deadline.extend();
      else deadline.allow(DIALOG_LIMIT_MS);
    }
  }

  return { timeStep, setForeground };
}
