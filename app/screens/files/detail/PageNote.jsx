import { View } from "react-native";
import Text from "../../../components/Text";
import styles from "./Page.styles";

export default function PageNote({ text }) {
  if (!text) return null;
  return (
    <View style={styles.note}>
      <Text variant="secondary" tone="text">
        {text}
      </Text>
    </View>
  );
}
