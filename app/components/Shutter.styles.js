import { StyleSheet } from "react-native";
import { colors, glow, spacing } from "../theme";

export const SHUTTER_SIZE = 76;

export default StyleSheet.create({
  ring: {
    ...glow,
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.gap,
    borderRadius: 28,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.ground,
  },
  pressed: { transform: [{ scale: 0.94 }] },
  unlit: { borderColor: colors.outline, boxShadow: "none" },
  heart: { flex: 1, borderRadius: 18, backgroundColor: colors.accent },
});
