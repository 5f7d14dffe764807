import { StyleSheet } from "react-native";
import { colors, radii, spacing, TAP_SIZE } from "../theme";

export default StyleSheet.create({
  pill: {
    minHeight: TAP_SIZE,
    minWidth: TAP_SIZE + spacing.gap,
    maxWidth: 240,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    borderColor: colors.line,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.accentWash, borderColor: colors.accent },
});
