import { View } from "react-native";
import styles from "./Emblem.styles";
import Icon from "./Icon";
import Spinner from "./Spinner";

/** The glowing rounded square that heads a step or an empty screen. */
export default function Emblem({ icon, busy = false }) {
  return (
    <View style={styles.emblem}>
      {busy ? <Spinner size="large" /> : <Icon name={icon} size={42} />}
    </View>
  );
}
