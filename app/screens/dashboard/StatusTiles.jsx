import {
  isBatteryLow,
  isStorageNearlyFull,
  storagePercent,
} from "@gloaming/modules/rules";
import { View } from "react-native";
import Card from "../../components/Card";
import ProgressBar from "../../components/ProgressBar";
import Text from "../../components/Text";
import useNow from "../../hooks/useNow";
import { capitalise, formatAgo } from "../../utils/format";
import styles from "./StatusTiles.styles";

const UNKNOWN = "–";
const MB_PER_GB = 1000;

const gigabytes = (megabytes) => Number((megabytes / MB_PER_GB).toFixed(1));

function Tile({ label, value = UNKNOWN, percent, note, isWarning }) {
  const tone = isWarning ? "danger" : "text";
  const isGauge = percent !== undefined;

  return (
    <Card role="group" aria-label={label} style={styles.tile}>
      <Text variant="secondary">{label}</Text>
      <Text variant="display" tone={tone}>
        {isGauge ? `${percent}%` : value}
      </Text>
      <View style={styles.gauge}>
        {isGauge && (
          <ProgressBar label={label} fraction={percent / 100} tone={tone} />
        )}
      </View>
      <Text variant="caption">{note}</Text>
    </Card>
  );
}

function battery(status) {
  const isWarning = isBatteryLow(status);
  return { percent: status.batteryPct, isWarning, note: isWarning && "Low" };
}

function storage(status) {
  if (status.sdTotalMb === 0) return { note: "No card" };
  return {
    percent: storagePercent(status),
    isWarning: isStorageNearlyFull(status),
    note: `${gigabytes(status.sdUsedMb)} of ${gigabytes(status.sdTotalMb)} GB`,
  };
}

function temperature({ temperatureC, reportedAt }, now) {
  const note = capitalise(formatAgo(reportedAt, now));
  if (temperatureC === null) return { note };
  return { note, value: `${Math.round(temperatureC)} °C` };
}

export default function StatusTiles({ status }) {
  const now = useNow();
  return (
    <View style={styles.tiles}>
      <Tile label="Battery" {...(status && battery(status))} />
      <Tile label="SD card" {...(status && storage(status))} />
      <Tile label="Temperature" {...(status && temperature(status, now))} />
    </View>
  );
}
