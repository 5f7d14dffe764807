import styles from "./Pill.styles";
import Text from "./Text";
import Touchable from "./Touchable";

export default function Pill({ label, selected = false, ...props }) {
  return (
    <Touchable style={[styles.pill, selected && styles.selected]} {...props}>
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
