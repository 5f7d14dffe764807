import { View } from "react-native";
import Card from "./Card";
import styles from "./Section.styles";
import Text from "./Text";

/** A card of rows, with a heading above and a note below. */
export default function Section({ title, footer, children }) {
  return (
    <View style={styles.section}>
      {Boolean(title) && (
        <Text
          role="heading"
          aria-level={2}
          variant="strong"
          tone="secondary"
          style={styles.margin}
        >
          {title}
        </Text>
      )}
      <Card style={styles.rows}>{children}</Card>
      {Boolean(footer) && (
        <Text variant="secondary" style={styles.margin}>
          {footer}
        </Text>
      )}
    </View>
  );
}
