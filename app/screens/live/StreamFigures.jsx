import { View } from "react-native";
import Text from "../../components/Text";
import styles from "./StreamFigures.styles";

function formatBitrate(bitsPerSecond) {
  if (bitsPerSecond === null) return "…";
  const kilobits = Math.round(bitsPerSecond / 1000);
  return kilobits < 1000
    ? `${kilobits} kbit/s`
    : `${(kilobits / 1000).toFixed(1)} Mbit/s`;
}

export default function StreamFigures({ latencyMs, bitsPerSecond }) {
  return (
    <View style={styles.figures}>
      <View style={styles.live}>
        <View style={styles.lamp} />
        <Text variant="secondary" tone="accent" style={styles.liveWord}>
          Live
        </Text>
      </View>
      <Text variant="caption" tone="text" style={styles.figure}>
        Latency {Math.round(latencyMs)} ms
      </Text>
      <Text variant="caption" tone="text" style={styles.figure}>
        Bitrate {formatBitrate(bitsPerSecond)}
      </Text>
    </View>
  );
}
