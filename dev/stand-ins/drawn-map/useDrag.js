import { useState } from "react";

const AT_REST = { x: 0, y: 0 };

/** Follows a pointer, and calls `onRelease(offset, event)` when it lets go. */
export default function useDrag(onRelease) {
  const [start, setStart] = useState(null);
  const [offset, setOffset] = useState(AT_REST);
  const offsetOf = (event) => ({
    x: event.clientX - start.x,
    y: event.clientY - start.y,
  });

  const handlers = {
    style: { cursor: "grab", touchAction: "none" },
    onPointerDown(event) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      setStart({ x: event.clientX, y: event.clientY });
    },
    onPointerMove: (event) => start && setOffset(offsetOf(event)),
    onPointerUp: (event) => start && onRelease(offsetOf(event), event),
    onLostPointerCapture() {
      setStart(null);
      setOffset(AT_REST);
    },
  };
  return { offset, handlers };
}
