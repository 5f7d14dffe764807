import styles from "./Pill.styles";
import Text from "./Text";
import Touchable from "./Touchable";

export default function Pill({ label, selected = false, style, ...props }) {
  return (
    <Touchable
      style={[styles.pill, selected && styles.selected, style]}
      {...props}
    >
      <Text
        variant="strong"
        tone={selected ? "accent" : "text"}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}
