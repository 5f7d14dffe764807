/** A phone sends a whole touch to its gesture. A browser drops it when the pressed element unmounts. */
export function keepPointerCapture() {
  document.addEventListener("pointerdown", (event) => {
    const path = event.composedPath();
    const observer = new MutationObserver(() => {
      if (event.target.isConnected) return;
      path.find((node) => node.isConnected).setPointerCapture(event.pointerId);
    });
    observer.observe(document.body, { childList: true, subtree: true });
    for (const type of ["pointerup", "pointercancel"]) {
      document.addEventListener(type, () => observer.disconnect(), {
        capture: true,
        once: true,
      });
    }
  });
}
