import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";
import Icon from "../../../components/Icon";
import Text from "../../../components/Text";
import { TAP_SIZE } from "../../../theme";
import adjustable from "../adjustable";
import { describeDay } from "../wording";
import { HEADING_HEIGHT } from "./metrics";
import styles from "./Scrubber.styles";

/** A handle at the edge that flies through the days. It appears once the header has scrolled away. */
export default function Scrubber({
  layout,
  scroll,
  now,
  isScrubbing,
  onScrubbingChange,
}) {
  const { liveOffset, maxOffset, headerHeight, viewHeight, rowTop } = scroll;
  const track = viewHeight - HEADING_HEIGHT - TAP_SIZE;
  const scrollPerPoint = Math.max(1, maxOffset / track);
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateY: clamp(liveOffset.get() / scrollPerPoint, 0, track) },
    ],
  }));

  const isUseful = rowTop !== null && maxOffset > viewHeight;
  if (!isUseful && !isScrubbing) return null;

  const section = layout.sectionAt(rowTop ?? 0);
  const day = describeDay(section.files[0], now);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => onScrubbingChange(true))
    .onChange(({ changeY }) =>
      scroll.scrollTo(scroll.getOffset() + changeY * scrollPerPoint),
    )
    .onFinalize(() => onScrubbingChange(false));

  function stepDays(step) {
    const { top } = layout.sectionAt(
      step > 0 ? section.bottom : section.top - 1,
    );
    scroll.scrollTo(headerHeight + top + 1);
  }

  return (
    <Animated.View style={[styles.scrubber, slide]}>
      {isScrubbing && (
        <View style={styles.bubble}>
          <Text variant="strong" tone="onAccent">
            {day}
          </Text>
        </View>
      )}
      <GestureDetector gesture={drag}>
        <View
          {...adjustable({
            label: "Date",
            value: section.firstRow,
            max: layout.rowCount,
            text: day,
            onStep: stepDays,
          })}
          style={styles.grip}
        >
          <View style={styles.handle}>
            <Icon
              name="chevron-expand"
              size={18}
              tone={isScrubbing ? "accent" : "text"}
            />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}
