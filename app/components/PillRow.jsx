import { ScrollView, View } from "react-native";
import Pill from "./Pill";
import styles from "./PillRow.styles";

/** A choice of one. It scrolls sideways unless told to wrap. */
export default function PillRow({
  label,
  options,
  value,
  onChange,
  wrap = false,
  disabled = false,
  style,
  pillStyle,
}) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, wrap && styles.wrapped, style]}
    >
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          disabled={disabled}
          style={pillStyle}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return group;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}
