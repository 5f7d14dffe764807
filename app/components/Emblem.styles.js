import { StyleSheet } from "react-native";
import { colors, glow, spacing } from "../theme";

export default StyleSheet.create({
  emblem: {
    ...glow,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.gutter,
    borderColor: colors.accent,
    borderWidth: 2,
    backgroundColor: colors.ground,
  },
  large: { width: 96, height: 96, borderRadius: 34 },
  small: { width: 56, height: 56, borderRadius: 20 },
});
