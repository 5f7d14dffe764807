import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import Spinner from "../../components/Spinner";
import styles from "./MountPicture.styles";

const USUAL_SHAPE = 4 / 3;
const TALLEST_SHAPE = 3 / 4;

/** The frame takes the photo's shape, since a crop could cut the camera out. */
export default function MountPicture({ uri }) {
  const [aspectRatio, setAspectRatio] = useState(USUAL_SHAPE);
  const takeShape = ({ source }) =>
    setAspectRatio(Math.max(source.width / source.height, TALLEST_SHAPE));

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel="Photo of the mount"
          source={{ uri }}
          // A cached copy would outlive the camera's removal.
          cachePolicy="none"
          contentFit="contain"
          onLoad={takeShape}
          style={styles.photo}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
}
