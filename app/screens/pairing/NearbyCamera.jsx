import { View } from "react-native";
import Row from "../../components/Row";
import styles from "./NearbyCamera.styles";

const SIGNAL_WORDS = ["Faint", "Weak", "Good", "Strong"];
const BAR_STEP = 4;

function SignalBars({ bars }) {
  return (
    <View aria-hidden style={styles.bars}>
      {SIGNAL_WORDS.map((word, index) => (
        <View
          key={word}
          style={[
            styles.bar,
            { height: BAR_STEP * (index + 1) },
            index < bars && styles.lit,
          ]}
        />
      ))}
    </View>
  );
}

export default function NearbyCamera({ camera, knownAs, onPress }) {
  return (
    <Row
      icon="camera-outline"
      label={camera.name}
      detail={knownAs ? `In your list as ${knownAs}` : camera.serial}
      value={`${SIGNAL_WORDS[camera.bars - 1]} signal`}
      right={<SignalBars bars={camera.bars} />}
      onPress={onPress}
    />
  );
}
