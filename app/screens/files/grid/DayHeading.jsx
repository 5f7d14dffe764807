import { coverageOf } from "@gloaming/modules/sd-card";
import { View } from "react-native";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import { countOf } from "../../../utils/format";
import Tick from "../Tick";
import { describeDay } from "../wording";
import styles from "./DayHeading.styles";
import { MAX_TEXT_SCALE } from "./metrics";

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };

const describeCounts = ({ files, visits, isClockUnset }) =>
  [
    isClockUnset && "Clock not set",
    visits && countOf(visits.length, "visit"),
    countOf(files.length, "file"),
  ]
    .filter(Boolean)
    .join(" · ");

/** A day's name and counts. While selecting, it is the checkbox for the whole day. */
export default function DayHeading({ section, now, selectedKeys, onToggle }) {
  const { files } = section;
  const words = (
    <>
      <Text
        {...ONE_LINE}
        role="heading"
        aria-level={2}
        variant="heading"
        tone="secondary"
      >
        {describeDay(files[0], now)}
      </Text>
      <Text {...ONE_LINE} variant="secondary" style={styles.counts}>
        {describeCounts(section)}
      </Text>
    </>
  );
  if (!selectedKeys) return <View style={styles.heading}>{words}</View>;

  const checked = coverageOf(selectedKeys, files);
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onToggle(files)}
      style={styles.heading}
    >
      {words}
      <Tick checked={checked} style={styles.tick} />
    </Touchable>
  );
}
