import { useWindowDimensions, View } from "react-native";
import styles from "./Emblem.styles";
import Icon from "./Icon";
import Spinner from "./Spinner";

/** A window this tall has room for decoration. */
export const ROOMY_HEIGHT = 640;

const LARGE = { frame: styles.large, icon: 42, spinner: "large" };
const SMALL = { frame: styles.small, icon: 26, spinner: "small" };

/** The glowing rounded square that heads a step or an empty screen. */
export default function Emblem({ icon, busy = false }) {
  const size = useWindowDimensions().height >= ROOMY_HEIGHT ? LARGE : SMALL;
  return (
    <View style={[styles.emblem, size.frame]}>
      {busy ? (
        <Spinner size={size.spinner} />
      ) : (
        <Icon name={icon} size={size.icon} />
      )}
    </View>
  );
}
