import { View } from "react-native";
import styles from "./RecordButton.styles";
import Touchable from "./Touchable";

export default function RecordButton({ label, recording, ...props }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.ring, recording && styles.liveRing]}
      {...props}
    >
      <View style={[styles.dot, recording && styles.stop]} />
    </Touchable>
  );
}
