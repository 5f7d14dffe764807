import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import usePicture from "../hooks/usePicture";
import Icon from "./Icon";
import styles from "./Thumbnail.styles";

const STAND_BY_ICONS = { photo: "image-outline", video: "videocam-outline" };

/** Fills its parent with a file's picture, or with an icon if there is none to be had. */
export default function Thumbnail({
  cameraId,
  file,
  size = "thumb",
  isWanted = true,
  contentFit = "cover",
}) {
  const { uri, isUnavailable } = usePicture(cameraId, file, size, isWanted);
  const [undecodableUri, setUndecodableUri] = useState();
  // A preview is laid over its thumbnail, which is the better thing to fall back on.
  const showsIcon =
    (isUnavailable || uri === undecodableUri) && size === "thumb";

  return (
    <View aria-hidden style={styles.frame}>
      {showsIcon && (
        <Icon name={STAND_BY_ICONS[file.type]} size={24} tone="placeholder" />
      )}
      <Image
        source={uri}
        recyclingKey={file.key}
        cachePolicy="memory"
        contentFit={contentFit}
        onError={() => setUndecodableUri(uri)}
        style={styles.picture}
      />
    </View>
  );
}
