import { failure, isPassRefused } from "../failures.js";
import { tryFor } from "../promises.js";

const SYNC_LIMIT_MS = 4000;

/** This phone's pass for one camera. */
export function createPass(cloud, cameraId, signal) {
  let token = null;

  /** Looks for any pass but `stale`, on the phone and then by syncing. */
  async function replace(stale) {
    async function adoptStored() {
      token = (await cloud.passFor(cameraId)) ?? token;
      return token !== stale;
    }

    if (await adoptStored()) return true;
    await tryFor(SYNC_LIMIT_MS, () => cloud.syncNow(), { signal });
    return adoptStored();
  }

  async function load() {
    if (!(await replace(null))) throw failure("noPass");
  }

  // A change of role arrives as a new pass, which may not have been picked up yet.
  const renewing =
    (operation) =>
    async (...args) => {
      const shown = token;
      try {
        return await operation(...args);
      } catch (error) {
        const isAboutPass = isPassRefused(error) || error.code === "roleTooLow";
        if (!isAboutPass || !(await replace(shown))) throw error;
        return operation(...args);
      }
    };

  return { load, renewing, current: () => token };
}
