// Long enough for one screen to close and the next to open.
const GRACE_MS = 2000;

/** Calls `onUnheld` once nothing has needed the current camera's link for a moment. */
export function createHolds({ getCameraId, onUnheld }) {
  const holds = new Set();
  let timer;

  const isHeld = () =>
    [...holds].some(({ cameraId }) => !cameraId || cameraId === getCameraId());

  /** Holds the link to one camera or, given none, to whichever is connected. */
  function hold(cameraId) {
    const entry = { cameraId };
    holds.add(entry);

    return function release() {
      if (!holds.delete(entry) || !getCameraId()) return;
      clearTimeout(timer);
      timer = setTimeout(() => isHeld() || onUnheld(), GRACE_MS);
    };
  }

  return { hold, stopCountdown: () => clearTimeout(timer) };
}
