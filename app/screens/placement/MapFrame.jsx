import { useWindowDimensions, View } from "react-native";
import styles from "./PlacementMap.styles";

const WINDOW_HEIGHT_FRACTION = 0.3;
const MIN_HEIGHT = 160;

/** Sized by window height: a map consumes drags, so one that fills the viewport blocks scrolling. */
export default function MapFrame({ style, ...props }) {
  const windowHeight = useWindowDimensions().height;
  const height = Math.max(MIN_HEIGHT, windowHeight * WINDOW_HEIGHT_FRACTION);

  return <View style={[styles.frame, { height }, style]} {...props} />;
}
