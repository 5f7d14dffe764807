import { View } from "react-native";
import useLatestFile from "../hooks/useLatestFile";
import Icon from "./Icon";
import styles from "./LatestThumbnail.styles";
import Thumbnail from "./Thumbnail";

/** The newest picture on a camera's card. Children are drawn over it. */
export default function LatestThumbnail({ cameraId, large, style, children }) {
  const latest = useLatestFile(cameraId);

  return (
    <View style={[styles.frame, style]}>
      {latest ? (
        <Thumbnail cameraId={cameraId} file={latest} />
      ) : (
        <View style={styles.blank}>
          <Icon name="camera-outline" size={large ? 44 : 26} tone="secondary" />
        </View>
      )}
      {latest && large && (
        <Thumbnail cameraId={cameraId} file={latest} size="preview" />
      )}
      {children}
    </View>
  );
}
