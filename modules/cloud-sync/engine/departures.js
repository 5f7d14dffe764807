import { withDeadline } from "../../transport/index.js";

const LISTENER_TIMEOUT_MS = 10_000;

/** Clears the phone of cameras that have gone. */
export function createDepartures(keyring) {
  const listeners = new Set();
  // Outlives a failed attempt, after which the camera's row is no longer there to miss.
  const leaving = new Set();

  async function seeOff(cameraId) {
    await keyring.removePass(cameraId);
    // A listener that fails or hangs must not hold up sync.
    await Promise.allSettled(
      [...listeners].map((listener) =>
        withDeadline(LISTENER_TIMEOUT_MS, () => listener(cameraId)),
      ),
    );
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Clears those of `cameraIds` that `isStillHere` denies. */
    async check(cameraIds, isStillHere) {
      for (const id of cameraIds) leaving.add(id);
      const gone = [...leaving].filter((id) => !isStillHere(id));
      await Promise.all(gone.map(seeOff));
      leaving.clear();
    },
  };
}
