import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";
import DayHeading from "./DayHeading";
import { HEADING_HEIGHT } from "./metrics";
import styles from "./StickyHeading.styles";

/** The heading of the day at the top, pinned there until the next day's pushes it out. */
export default function StickyHeading({ layout, scroll, selection, now }) {
  const { liveOffset, headerHeight, rowTop } = scroll;
  const section = layout.sectionAt(rowTop);
  const pushedFrom = headerHeight + section.bottom - HEADING_HEIGHT;

  const push = useAnimatedStyle(() => ({
    transform: [
      { translateY: clamp(pushedFrom - liveOffset.get(), -HEADING_HEIGHT, 0) },
    ],
  }));

  return (
    <Animated.View testID="pinned-day" style={[styles.pinned, push]}>
      <DayHeading
        section={section}
        now={now}
        selectedKeys={selection.keys}
        onToggle={selection.toggle}
      />
    </Animated.View>
  );
}
