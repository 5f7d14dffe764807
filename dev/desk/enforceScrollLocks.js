const isLocked = (target) =>
  target instanceof Element && getComputedStyle(target).touchAction === "none";

/** A phone applies `scrollEnabled` during a touch. A browser reads it once, at `touchstart`. */
export function enforceScrollLocks() {
  let controller;
  document.addEventListener(
    "touchstart",
    (startEvent) => {
      const path = startEvent.composedPath();
      controller?.abort();
      controller = new AbortController();
      // Once `startEvent.target` has unmounted, its touch events no longer bubble.
      startEvent.target.addEventListener(
        "touchmove",
        (event) => {
          if (event.cancelable && path.some(isLocked)) event.preventDefault();
        },
        { passive: false, signal: controller.signal },
      );
    },
    { passive: false },
  );
}
