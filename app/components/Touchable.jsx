import { Pressable } from "react-native";
import styles from "./Touchable.styles";

export default function Touchable({ style, disabled, ...props }) {
  // A busy control stays bright, since its words say what is happening.
  const isDimmed = disabled && !props["aria-busy"];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
      {...props}
    />
  );
}
