import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import Badge from "../../components/Badge";
import LatestThumbnail from "../../components/LatestThumbnail";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { capitalise, formatAgo } from "../../utils/format";
import styles from "./CameraCard.styles";
import CameraReadings from "./CameraReadings";

function CameraCard({ camera, now }) {
  const navigation = useNavigation();
  const seen = camera.lastSeenAt
    ? `Seen ${formatAgo(camera.lastSeenAt, now)}`
    : "Not seen yet";

  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate("Dashboard", { cameraId: camera.id })}
    >
      <LatestThumbnail cameraId={camera.id} style={styles.picture} />
      <View style={styles.summary}>
        <View style={styles.top}>
          <Text variant="heading" style={styles.name}>
            {camera.name}
          </Text>
          <Badge label={capitalise(camera.role)} />
        </View>
        <Text variant="secondary">
          {[camera.siteName, seen].filter(Boolean).join(" · ")}
        </Text>
        <CameraReadings camera={camera} />
      </View>
    </Touchable>
  );
}

export default memo(CameraCard);
