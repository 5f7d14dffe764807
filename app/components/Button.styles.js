import { StyleSheet } from "react-native";
import { colors, radii, spacing, TAP_SIZE } from "../theme";

export default StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.gap,
    borderRadius: radii.pill,
  },
  compact: { minHeight: TAP_SIZE, paddingHorizontal: spacing.gutter },
  primary: { backgroundColor: colors.accent },
  resting: { backgroundColor: colors.raised },
  outline: {
    backgroundColor: colors.accentWash,
    borderColor: colors.accent,
    borderWidth: 1,
  },
  danger: {
    backgroundColor: colors.dangerWash,
    borderColor: colors.danger,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
