import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Button from "../../components/Button";
import Icon from "../../components/Icon";
import LatestThumbnail from "../../components/LatestThumbnail";
import Text from "../../components/Text";
import useLatestFile from "../../hooks/useLatestFile";
import { describeLink } from "../../utils/linkWords";
import styles from "./Hero.styles";

function Chip({ icon, label, tone }) {
  return (
    <View style={styles.chip}>
      <Icon name={icon} size={14} tone={tone} />
      <Text aria-live="polite" variant="secondary" tone="text">
        {label}
      </Text>
    </View>
  );
}

function RecordingChip({ recording, isLive }) {
  if (!recording) {
    return (
      <Chip icon="ellipse-outline" label="Not recording" tone="secondary" />
    );
  }
  const label = isLive ? "Recording" : "Was recording";
  return <Chip icon="ellipse" label={label} tone="danger" />;
}

/** The camera's latest picture, under its connection and the way into Live view. */
export default function Hero({ cameraId, link, status }) {
  const navigation = useNavigation();
  const shownId = useLatestFile(cameraId)?.id ?? 0;
  // Bluetooth tells of a new picture, but only WiFi can bring it.
  const hasUnseenPicture = link.connected && status.newestFileId > shownId;

  return (
    <View style={styles.hero}>
      <LatestThumbnail large cameraId={cameraId} style={styles.picture} />
      <View style={styles.strut} />
      <View style={styles.overlay}>
        <View style={styles.top}>
          <Chip
            tone={link.connected ? "accent" : "secondary"}
            {...describeLink(link)}
          />
        </View>
        {hasUnseenPicture && link.wifi === "off" && !link.wifiError && (
          <Button
            compact
            icon="wifi"
            label="Show latest picture"
            style={styles.centred}
            onPress={link.connectWifi}
          />
        )}
        <View style={styles.edge}>
          <Button
            compact
            variant="outline"
            icon="play"
            label="Live view"
            style={styles.overPicture}
            onPress={() => navigation.navigate("LiveView", { cameraId })}
          />
          {status && (
            <RecordingChip
              recording={status.recording}
              isLive={link.connected}
            />
          )}
        </View>
      </View>
    </View>
  );
}
