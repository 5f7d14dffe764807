import { keepPlace } from "@gloaming/modules/sd-card";
import { useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import {
  clamp,
  useAnimatedRef,
  useScrollOffset,
} from "react-native-reanimated";

/**
 * Follows and moves the grid's scroll view. An offset counts from the top of the
 * header; a `y` counts from the first day, as the layout does.
 */
export default function useGridScroll({ layout, headerHeight, viewHeight }) {
  const scrollerRef = useAnimatedRef();
  const liveOffset = useScrollOffset(scrollerRef);
  const offset = useRef(0);
  // The y of the topmost row, null while the header shows. It changes once a row, not once a frame.
  const [rowTop, setRowTop] = useState(null);
  const maxOffset = Math.max(0, headerHeight + layout.height - viewHeight);

  function follow(newOffset) {
    offset.current = newOffset;
    const y = newOffset - headerHeight;
    const isInDays = y > 0 && layout.height > 0;
    setRowTop(isInDays ? layout.row(layout.rowIndexAt(y)).top : null);
  }

  function scrollTo(targetOffset) {
    const y = clamp(targetOffset, 0, maxOffset);
    scrollerRef.current.scrollTo({ y, animated: false });
    follow(y);
  }

  const shownLayout = useRef(layout);
  const preserveScrollPosition = useEffectEvent((before) => {
    const y = offset.current - headerHeight;
    const newY = keepPlace(y, before, layout);
    // Scrolling to where it already is would stop a fling dead.
    if (newY === y) follow(offset.current);
    else scrollTo(headerHeight + newY);
  });
  // A change of `headerHeight` moves the rows without a scroll event.
  useLayoutEffect(() => {
    preserveScrollPosition(shownLayout.current);
    shownLayout.current = layout;
  }, [layout, headerHeight]);

  const scroll = {
    rowTop,
    liveOffset,
    maxOffset,
    headerHeight,
    viewHeight,
    scrollTo,
    getOffset: () => offset.current,
    onScroll: (event) => follow(event.nativeEvent.contentOffset.y),
  };
  return [scrollerRef, scroll];
}
