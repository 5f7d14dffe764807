import { View } from "react-native";
import Icon from "../../components/Icon";
import styles from "./Tick.styles";

/** The round mark of a checkbox. `checked` is true, false or "mixed". */
export default function Tick({ checked, style }) {
  const icon = checked === "mixed" ? "remove" : "checkmark";
  return (
    <View style={[styles.ring, checked && styles.filled, style]}>
      {Boolean(checked) && <Icon name={icon} size={15} tone="onAccent" />}
    </View>
  );
}
