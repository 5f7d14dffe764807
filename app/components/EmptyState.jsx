import { View } from "react-native";
import Emblem from "./Emblem";
import styles from "./EmptyState.styles";
import Text from "./Text";

export default function EmptyState({
  icon,
  title,
  message,
  busy,
  style,
  children,
}) {
  return (
    <View style={[styles.state, style]}>
      {Boolean(icon || busy) && <Emblem icon={icon} busy={busy} />}
      <Text
        role="heading"
        aria-level={2}
        variant="display"
        style={styles.words}
      >
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="secondary" style={styles.words}>
          {message}
        </Text>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
