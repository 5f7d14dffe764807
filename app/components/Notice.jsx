import { View } from "react-native";
import Button from "./Button";
import Icon from "./Icon";
import styles from "./Notice.styles";
import Text from "./Text";

const ICONS = {
  accent: "information-circle-outline",
  secondary: "information-circle-outline",
  danger: "alert-circle-outline",
};

export default function Notice({
  tone = "accent",
  icon = ICONS[tone],
  message,
  actionLabel,
  onAction,
  style,
}) {
  if (!message) return null;
  return (
    <View style={[styles.notice, styles[tone], style]}>
      <View style={styles.words}>
        <Icon name={icon} tone={tone} />
        <Text
          role={tone === "danger" ? "alert" : "status"}
          aria-live="polite"
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {Boolean(actionLabel) && (
        <Button
          compact
          variant="plain"
          label={actionLabel}
          onPress={onAction}
        />
      )}
    </View>
  );
}
