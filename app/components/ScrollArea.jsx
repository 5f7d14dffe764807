import { useCallback, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { ScrollAreaContext } from "../context/scrollArea";
import { spacing } from "../theme";
import Footer from "./Footer";

/** A ScrollView above a fixed `footer`. */
export default function ScrollArea({ contentStyle, footer, children }) {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);

  // The identity changes with `viewportHeight`, so callers' effects rerun when the keyboard opens.
  const scrollIntoView = useCallback(
    (view) => {
      const scrollView = scrollViewRef.current;
      const contentView = scrollView.getInnerViewRef();
      view.measureLayout(contentView, (x, y, width, height) => {
        const minOffset = y + height + spacing.gap - viewportHeight;
        if (scrollOffsetRef.current < minOffset) {
          scrollView.scrollTo({ y: minOffset });
        }
      });
    },
    [viewportHeight],
  );

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(width, height) => setContentHeight(height)}
        onScroll={(event) => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        scrollEventThrottle={16}
      >
        <ScrollAreaContext value={scrollIntoView}>{children}</ScrollAreaContext>
      </ScrollView>
      <Footer ruled={isOverflowing}>{footer}</Footer>
    </>
  );
}
