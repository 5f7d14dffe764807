import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  scrim: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.large,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 380,
    maxHeight: "90%",
    borderRadius: radii.sheet,
    borderColor: colors.line,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  content: {
    gap: spacing.gap,
    padding: spacing.large,
    paddingBottom: spacing.small,
  },
  message: { marginBottom: spacing.gutter },
});
