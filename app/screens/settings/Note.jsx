import { View } from "react-native";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import styles from "./Note.styles";

export default function Note({ tone, icon, message, centred = false }) {
  return (
    <View style={[styles.note, centred && styles.centred]}>
      <Icon name={icon} size={17} tone={tone} />
      <Text
        role={tone === "danger" ? "alert" : "status"}
        aria-live="polite"
        variant="secondary"
        tone={tone}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}
