import { View } from "react-native";
import Row from "./Row";
import styles from "./Toggle.styles";

export default function Toggle({ value, onChange, ...props }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.knob, value && styles.knobOn]} />
        </View>
      }
      {...props}
    />
  );
}
