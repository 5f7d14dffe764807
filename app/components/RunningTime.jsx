import useNow from "../hooks/useNow";
import { formatDuration } from "../utils/format";
import styles from "./RunningTime.styles";
import Text from "./Text";

const TICK_MS = 250;

/** How long a recording has run, after a word: "Stop · 0:12". */
export default function RunningTime({ label, since }) {
  const now = useNow(TICK_MS);
  return (
    <Text role="timer" variant="secondary" tone="danger" style={styles.time}>
      {label} · {formatDuration((now - since) / 1000)}
    </Text>
  );
}
