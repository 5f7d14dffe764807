import { armedSpans, MINUTES_PER_DAY, WEEK } from "@gloaming/modules/rules";
import { View } from "react-native";
import Text from "../../../components/Text";
import styles from "./WeekChart.styles";

const HOUR_MARKS = ["00", "06", "12", "18", "24"];

const shareOfDay = (minutes) => `${(minutes / MINUTES_PER_DAY) * 100}%`;

/** The chart is drawn to a fixed grid, and its label says the same in words. */
const Legend = (props) => (
  <Text variant="caption" allowFontScaling={false} {...props} />
);

export default function WeekChart({ schedule, summary }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Week chart: ${summary}`}
      style={styles.chart}
    >
      {WEEK.map(({ day, short }) => (
        <View key={day} style={styles.day}>
          <Legend style={styles.dayName}>{short}</Legend>
          <View style={styles.track}>
            {armedSpans(schedule, day).map(({ from, to }) => (
              <View
                key={from}
                style={[
                  styles.armed,
                  { left: shareOfDay(from), width: shareOfDay(to - from) },
                ]}
              />
            ))}
          </View>
        </View>
      ))}
      <View style={styles.hours}>
        {HOUR_MARKS.map((hour) => (
          <Legend key={hour}>{hour}</Legend>
        ))}
      </View>
    </View>
  );
}
