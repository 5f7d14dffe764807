import { View } from "react-native";
import { useStore } from "zustand";
import Icon from "../../../components/Icon";
import ProgressBar from "../../../components/ProgressBar";
import Text from "../../../components/Text";
import Thumbnail from "../../../components/Thumbnail";
import useServices from "../../../hooks/useServices";
import { formatBytes } from "../../../utils/format";
import styles from "./ActiveFile.styles";

export default function ActiveFile({ cameraId, file }) {
  const { downloads } = useServices().sdCard;
  const fraction = useStore(downloads.store, () => downloads.progressOf(file));

  // Only a cached thumbnail is shown: fetching one would slow the saving down.
  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        <Icon name="image-outline" tone="secondary" />
        <Thumbnail cameraId={cameraId} file={file} isWanted={false} />
      </View>
      <View style={styles.meter}>
        <View style={styles.words}>
          <Text numberOfLines={1} style={styles.name}>
            {file.name}
          </Text>
          <Text variant="secondary">{formatBytes(file.sizeBytes)}</Text>
        </View>
        <ProgressBar label={file.name} fraction={fraction} tone="text" />
      </View>
    </View>
  );
}
