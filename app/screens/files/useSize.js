import { useState } from "react";

/** A view's measured size and the `onLayout` that keeps it. */
export default function useSize(estimate) {
  const [size, setSize] = useState(estimate);

  function onLayout({ nativeEvent: { layout } }) {
    // A screen that another has covered can measure nothing at all.
    if (layout.width > 0) setSize(layout);
  }

  return [size, onLayout];
}
