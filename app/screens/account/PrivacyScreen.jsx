import { View } from "react-native";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import privacyNotice from "../../docs/privacyNotice";
import styles from "./PrivacyScreen.styles";

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {privacyNotice.map(({ title, text }) => (
        // Focusable, so that a keyboard can scroll a page with no controls.
        <View key={title} tabIndex={0} style={styles.topic}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text tone="secondary">{text}</Text>
        </View>
      ))}
    </Screen>
  );
}
