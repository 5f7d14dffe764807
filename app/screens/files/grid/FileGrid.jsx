import { groupByDay, layOutDays } from "@gloaming/modules/sd-card";
import { useImperativeHandle, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import useNow from "../../../hooks/useNow";
import styles from "./FileGrid.styles";
import GridRows from "./GridRows";
import { measureGrid } from "./metrics";
import Scrubber from "./Scrubber";
import StickyHeading from "./StickyHeading";
import useDragSelect from "./useDragSelect";
import useGridScroll from "./useGridScroll";
import useSize from "../useSize";

/** Files as tiles under day headings. `header` scrolls away with them, and `empty` stands in for them. */
export default function FileGrid({
  ref,
  files,
  byVisit = false,
  selection,
  header,
  empty,
  refreshControl,
  ...tileProps
}) {
  const [view, onViewLayout] = useSize(useWindowDimensions());
  const [headerSize, onHeaderLayout] = useSize({ height: 0 });
  const [isScrubbing, setIsScrubbing] = useState(false);
  const now = useNow();

  const days = useMemo(() => groupByDay(files), [files]);
  const metrics = useMemo(() => measureGrid(view.width), [view.width]);
  const layout = useMemo(
    () => layOutDays(days, { ...metrics, byVisit }),
    [days, metrics, byVisit],
  );
  const [scrollerRef, scroll] = useGridScroll({
    layout,
    headerHeight: headerSize.height,
    viewHeight: view.height,
  });
  const grid = { layout, metrics, scroll, selection, now };
  const { gesture, isDragging } = useDragSelect(grid);
  useImperativeHandle(ref, () => ({ scrollToTop: () => scroll.scrollTo(0) }));

  return (
    <View style={styles.grid} onLayout={onViewLayout}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.grid}>
          <Animated.ScrollView
            ref={scrollerRef}
            testID="file-grid"
            scrollEnabled={!isDragging}
            onScroll={scroll.onScroll}
            scrollEventThrottle={1}
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            <View onLayout={onHeaderLayout}>{header}</View>
            {files.length === 0 ? (
              empty
            ) : (
              <GridRows {...grid} {...tileProps} isScrubbing={isScrubbing} />
            )}
          </Animated.ScrollView>
        </View>
      </GestureDetector>
      {files.length > 0 && (
        <>
          {scroll.rowTop !== null && <StickyHeading {...grid} />}
          <Scrubber
            {...grid}
            isScrubbing={isScrubbing}
            onScrubbingChange={setIsScrubbing}
          />
        </>
      )}
    </View>
  );
}
