import { isStorageNearlyFull, storagePercent } from "@gloaming/modules/rules";
import { View } from "react-native";
import Card from "../../../components/Card";
import ProgressBar from "../../../components/ProgressBar";
import Text from "../../../components/Text";
import useCamera from "../../../hooks/useCamera";
import useCameraLink from "../../../hooks/useCameraLink";
import { formatBytes } from "../../../utils/format";
import styles from "./CardSpace.styles";

const formatMegabytes = (megabytes) => formatBytes(megabytes * 1e6);

/** The storage bar: live while connected, else as last seen. */
export default function CardSpace({ cameraId }) {
  const { lastStatus } = useCamera(cameraId);
  const status = useCameraLink(cameraId).status ?? lastStatus;
  if (!status?.sdTotalMb) return null;

  const percent = storagePercent(status);
  const tone = isStorageNearlyFull(status) ? "danger" : "text";
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          SD card {percent}% full
        </Text>
        <Text variant="secondary">
          {formatMegabytes(status.sdUsedMb)} of{" "}
          {formatMegabytes(status.sdTotalMb)}
        </Text>
      </View>
      <ProgressBar label="SD card used" fraction={percent / 100} tone={tone} />
    </Card>
  );
}
