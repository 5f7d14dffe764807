import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  toast: {
    position: "absolute",
    top: spacing.gap,
    alignSelf: "center",
    maxWidth: "76%",
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radii.sheet,
    borderColor: colors.accent,
    borderWidth: 1,
    backgroundColor: colors.raised,
    pointerEvents: "none",
  },
  message: { textAlign: "center" },
});
