const isLocked = (target) =>
  target instanceof Element && getComputedStyle(target).touchAction === "none";

/** A phone obeys `scrollEnabled` in mid-touch. A browser decides once, as the finger lands. */
export function obeyScrollLocks() {
  document.addEventListener(
    "touchmove",
    (event) => {
      if (event.cancelable && event.composedPath().some(isLocked)) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
