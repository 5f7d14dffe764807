import { hasUnsetClock } from "@gloaming/modules/sd-card";
import { View } from "react-native";
import ClockWarning from "../../../components/ClockWarning";
import Notice from "../../../components/Notice";
import Text from "../../../components/Text";
import WifiNeeded from "../../../components/WifiNeeded";
import useHasWifi from "../../../hooks/useHasWifi";
import useNow from "../../../hooks/useNow";
import { formatAgo } from "../../../utils/format";
import styles from "./GridHeader.styles";
import HourChart from "./HourChart";

/** What stands above the first day: anything amiss, then the chart. */
export default function GridHeader({ cameraId, index, onRetry, ...chart }) {
  const hasWifi = useHasWifi(cameraId);
  const now = useNow();

  return (
    <View style={styles.header}>
      <WifiNeeded compact cameraId={cameraId} purpose="to see new files" />
      {!hasWifi && index.listedAt && (
        <Text variant="secondary" style={styles.age}>
          Showing the card as it was {formatAgo(index.listedAt, now)}
        </Text>
      )}
      {hasWifi && (
        <Notice
          tone="danger"
          message={index.error?.message}
          actionLabel="Retry"
          onAction={onRetry}
        />
      )}
      {hasUnsetClock(index.files[0]) && <ClockWarning cameraId={cameraId} />}
      <HourChart {...chart} />
    </View>
  );
}
