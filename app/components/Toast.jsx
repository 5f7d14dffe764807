import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Text from "./Text";
import styles from "./Toast.styles";

export default function Toast({ message }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.toast, { marginTop: top }]}>
      <Text role="status" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
