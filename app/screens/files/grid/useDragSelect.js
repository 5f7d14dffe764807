import { select } from "@gloaming/modules/sd-card";
import { useEffectEvent, useLayoutEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import { tick } from "../../../utils/haptics";

export const LONG_PRESS_MS = 350;
const EDGE_POINTS = 56;
const AUTO_SCROLL = { intervalMs: 16, maxPoints: 16 };

/** From -1 at the top edge to 1 at the bottom edge, and 0 well away from both. */
function edgePull(y, viewHeight) {
  const intoEdge = y - clamp(y, EDGE_POINTS, viewHeight - EDGE_POINTS);
  return clamp(intoEdge / EDGE_POINTS, -1, 1);
}

/** Hold a tile, then drag over others to select them. Near an edge the grid scrolls on. */
export default function useDragSelect({ layout, metrics, scroll, selection }) {
  const [begun, setDrag] = useState(null);
  // Tile numbers mean other files once the layout has changed, so that ends the drag.
  const drag = begun?.layout === layout ? begun : null;

  function tileUnder({ x, y }) {
    if (layout.height === 0) return null;
    const yInDays = y + scroll.getOffset() - scroll.headerHeight;
    return layout.tileIndexAt(metrics.columnAt(x), yInDays);
  }

  function reach(finger, from) {
    const tile = tileUnder(finger) ?? from.tile;
    if (tile !== from.tile) {
      const files = layout.filesBetween(from.anchor, tile);
      selection.replace(select(from.keysBefore, files));
      tick();
    }
    // A last tick can come after the finger has lifted, and must not revive the drag.
    setDrag((current) => current && { ...current, tile, finger });
  }

  function start(finger) {
    const anchor = tileUnder(finger);
    if (anchor === null) return;
    const from = { layout, anchor, finger, keysBefore: selection.keys };
    setDrag(from);
    reach(finger, from);
  }

  const hasLeftAnchor = drag !== null && drag.tile !== drag.anchor;
  const pull = hasLeftAnchor ? edgePull(drag.finger.y, scroll.viewHeight) : 0;
  const isAutoScrolling = pull !== 0;
  const stepAutoScroll = useEffectEvent(() => {
    scroll.scrollTo(scroll.getOffset() + pull * AUTO_SCROLL.maxPoints);
    reach(drag.finger, drag);
  });
  // A passive effect is cleaned up late, so the interval could fire with `drag` already null.
  useLayoutEffect(() => {
    if (!isAutoScrolling) return;
    const timer = setInterval(() => stepAutoScroll(), AUTO_SCROLL.intervalMs);
    return () => clearInterval(timer);
  }, [isAutoScrolling]);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(start)
    .onUpdate((finger) => drag && reach(finger, drag))
    .onFinalize(() => setDrag(null));
  return { gesture, isDragging: drag !== null };
}
