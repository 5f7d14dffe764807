import { countByHour, HOURS_IN_DAY } from "@gloaming/modules/sd-card";
import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import Card from "../../../components/Card";
import IconButton from "../../../components/IconButton";
import Text from "../../../components/Text";
import { countOf } from "../../../utils/format";
import { tick } from "../../../utils/haptics";
import adjustable from "../adjustable";
import useSize from "../useSize";
import { describeHour, padHour } from "../wording";
import styles from "./HourChart.styles";

const AXIS_HOURS = [0, 6, 12, 18, 24];
const LAST_HOUR = HOURS_IN_DAY - 1;
const FAINTEST_BAR = 0.5;
const TAP_SLACK_POINTS = 10;

function Bars({ counts, chosenHour }) {
  const peak = Math.max(1, ...counts);
  return counts.map((count, hour) => {
    const share = count / peak;
    const look =
      chosenHour === null
        ? { opacity: FAINTEST_BAR + (1 - FAINTEST_BAR) * share }
        : hour !== chosenHour && styles.passedOver;
    return (
      <View
        key={hour}
        style={[styles.bar, { height: `${share * 100}%` }, look]}
      />
    );
  });
}

/** A bar is narrower than a thumb, so a near miss can be put right from here. */
function ChosenHour({ hour, count, onStep, onClear }) {
  return (
    <View style={styles.chosen}>
      <View style={styles.chosenWords}>
        <Text variant="strong" tone="accent">
          {describeHour(hour)}
        </Text>
        <Text variant="secondary">{countOf(count, "file")}</Text>
      </View>
      <IconButton
        icon="chevron-back"
        size={20}
        label="An hour earlier"
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        size={20}
        label="An hour later"
        onPress={() => onStep(1)}
      />
      <IconButton
        icon="close"
        size={20}
        label="Show all hours"
        onPress={onClear}
      />
    </View>
  );
}

/** When the animals come. A tap on a bar shows only that hour's files. */
export default function HourChart({ files, hour, onHourChange }) {
  const counts = useMemo(() => countByHour(files), [files]);
  const [{ width }, onLayout] = useSize({ width: 1 });

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLACK_POINTS)
    .onStart(({ x }) => {
      const tapped = clamp(
        Math.floor((x / width) * HOURS_IN_DAY),
        0,
        LAST_HOUR,
      );
      onHourChange(tapped === hour ? null : tapped);
      tick();
    });
  const step = (hours) =>
    onHourChange(((hour ?? 0) + hours + HOURS_IN_DAY) % HOURS_IN_DAY);

  return (
    <Card style={styles.card}>
      <Text variant="secondary">Activity by hour</Text>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          {...adjustable({
            label: "Filter by hour",
            value: hour ?? 0,
            max: LAST_HOUR,
            text: hour === null ? "All hours" : describeHour(hour),
            onStep: step,
          })}
          onLayout={onLayout}
          style={styles.bars}
        >
          <Bars counts={counts} chosenHour={hour} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.axis}>
        {AXIS_HOURS.map((axisHour) => (
          <Text key={axisHour} variant="caption">
            {padHour(axisHour)}
          </Text>
        ))}
      </View>
      {hour !== null && (
        <ChosenHour
          hour={hour}
          count={counts[hour]}
          onStep={step}
          onClear={() => onHourChange(null)}
        />
      )}
    </Card>
  );
}
