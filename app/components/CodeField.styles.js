import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  field: {
    width: "100%",
    maxWidth: 400,
    alignSelf: "center",
    gap: spacing.small,
  },
  boxes: { flexDirection: "row", gap: spacing.gap },
  locked: { opacity: 0.45 },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    borderColor: colors.line,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  next: { borderColor: colors.accent },
  // iOS sends no touches to a view that is wholly transparent.
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    opacity: 0.02,
    color: "transparent",
    fontSize: 16,
  },
  error: { textAlign: "center" },
});
