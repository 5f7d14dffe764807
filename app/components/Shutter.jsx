import { Pressable } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import styles from "./Shutter.styles";

const FLARE = { duration: 160 };

/** The glowing rounded square. Its heart lights up while a photo is being taken. */
export default function Shutter({ label, busy, disabled, onPress }) {
  const flare = useAnimatedStyle(() => ({
    opacity: withTiming(busy ? 1 : 0, FLARE),
    transform: [{ scale: withTiming(busy ? 1 : 0.6, FLARE) }],
  }));

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.ring,
        pressed && styles.pressed,
        disabled && styles.unlit,
      ]}
    >
      <Animated.View style={[styles.heart, flare]} />
    </Pressable>
  );
}
