import { View } from "react-native";
import styles from "./Badge.styles";
import Text from "./Text";

export default function Badge({ label, tone = "text" }) {
  return (
    <View style={styles.badge}>
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
