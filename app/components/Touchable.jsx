import { Pressable } from "react-native";
import styles from "./Touchable.styles";

export default function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
