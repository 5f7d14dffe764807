import { ScrollView, View } from "react-native";
import useCameraLink from "../hooks/useCameraLink";
import useIsPastDoubleTap from "../hooks/useIsPastDoubleTap";
import useKeepAwake from "../hooks/useKeepAwake";
import usePlatform from "../hooks/usePlatform";
import { describeWifiNeed } from "../utils/linkWords";
import Button from "./Button";
import Card from "./Card";
import EmptyState from "./EmptyState";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Text from "./Text";
import styles from "./WifiNeeded.styles";

function HotspotDetails({ ssid, password }) {
  return (
    <View style={styles.hotspot}>
      <Text variant="secondary">Network</Text>
      <Text selectable variant="heading">
        {ssid}
      </Text>
      <Text variant="secondary" style={styles.secondLabel}>
        Password
      </Text>
      <Text selectable variant="heading">
        {password}
      </Text>
    </View>
  );
}

function CancelButton({ onPress }) {
  const isReady = useIsPastDoubleTap();
  return (
    <Button
      compact
      variant="plain"
      label="Cancel"
      disabled={!isReady}
      onPress={onPress}
    />
  );
}

function Actions({ link, isUnderWay, compact }) {
  const { systemSettings } = usePlatform();
  const hasFailed = Boolean(link.error ?? link.wifiError);

  return (
    <>
      {link.hotspot && <HotspotDetails {...link.hotspot} />}
      {isUnderWay ? (
        <CancelButton onPress={link.cancelWifi} />
      ) : (
        <Button
          compact={compact}
          variant={compact ? "outline" : "primary"}
          label={hasFailed ? "Try again" : "Connect WiFi"}
          onPress={link.connectWifi}
        />
      )}
      {link.error?.code === "bluetoothDenied" && (
        <Button
          compact
          variant="plain"
          label="Open settings"
          onPress={() => systemSettings.open()}
        />
      )}
    </>
  );
}

/** Says that WiFi is needed and sees the user through getting it. Nothing once it is up. */
export default function WifiNeeded({ cameraId, purpose, compact }) {
  const link = useCameraLink(cameraId);
  const { isUnderWay, ...words } = describeWifiNeed(link, purpose);
  // A hotspot's start-up can outlast the screen timeout, and a locked phone suspends the join.
  useKeepAwake(isUnderWay);
  if (link.wifi === "connected") return null;

  const busy = isUnderWay && !link.hotspot;
  const actions = (
    <Actions link={link} isUnderWay={isUnderWay} compact={compact} />
  );

  if (!compact) {
    return (
      <ScrollView contentContainerStyle={styles.page}>
        <EmptyState icon="wifi" busy={busy} {...words}>
          {actions}
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {busy ? <Spinner /> : <Icon name="wifi" size={22} />}
        <View role="status" style={styles.words}>
          <Text variant="strong">{words.title}</Text>
          <Text variant="secondary">{words.message}</Text>
        </View>
      </View>
      {actions}
    </Card>
  );
}
