import { View } from "react-native";
import styles from "./Fact.styles";
import Icon from "./Icon";
import Text from "./Text";

/** Half a row wide, so that facts wrap into two columns. */
export default function Fact({ icon, label, value }) {
  return (
    <View accessible style={styles.fact}>
      <Icon name={icon} style={styles.icon} />
      <View style={styles.words}>
        <Text variant="secondary">{label}</Text>
        <Text selectable>{value}</Text>
      </View>
    </View>
  );
}
