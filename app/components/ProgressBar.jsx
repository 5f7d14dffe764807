import { View } from "react-native";
import { colors } from "../theme";
import styles from "./ProgressBar.styles";

export default function ProgressBar({ fraction, label, tone = "accent" }) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
}
