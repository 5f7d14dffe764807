import {
  isBatteryLow,
  isStorageNearlyFull,
  storagePercent,
} from "@gloaming/modules/rules";
import { View } from "react-native";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import styles from "./CameraReadings.styles";

const LOOKS_FULL_PCT = 75;

function Reading({ icon, name = "", text, tone }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} ${text}`}
      style={styles.reading}
    >
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="secondary" tone={tone ?? "text"}>
        {text}
      </Text>
    </View>
  );
}

function batteryReading(status) {
  const text = `${status.batteryPct}%`;
  if (isBatteryLow(status)) {
    return {
      icon: "battery-dead-outline",
      text: `${text} Low`,
      tone: "danger",
    };
  }
  const level = status.batteryPct >= LOOKS_FULL_PCT ? "full" : "half";
  return { icon: `battery-${level}-outline`, text };
}

function storageReading(status) {
  if (status.sdTotalMb === 0) return { text: "No card", tone: "danger" };
  const text = `${storagePercent(status)}%`;
  return isStorageNearlyFull(status)
    ? { text: `${text} Nearly full`, tone: "danger" }
    : { text };
}

export default function CameraReadings({ camera: { lastStatus, waiting } }) {
  return (
    <View style={styles.readings}>
      {lastStatus && (
        <>
          <Reading name="Battery" {...batteryReading(lastStatus)} />
          <Reading
            name="Storage"
            icon="server-outline"
            {...storageReading(lastStatus)}
          />
        </>
      )}
      {lastStatus?.recording && (
        <Reading icon="radio-button-on" text="Recording" tone="danger" />
      )}
      {Boolean(waiting) && (
        <Reading
          icon="cloud-upload-outline"
          text="Waiting to sync"
          tone="secondary"
        />
      )}
    </View>
  );
}
