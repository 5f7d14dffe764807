import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: radii.card,
  },
  accent: { backgroundColor: colors.accentWash },
  danger: { backgroundColor: colors.dangerWash },
  secondary: { backgroundColor: colors.card },
  // The action drops to its own line before the message gets narrower than this.
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    padding: spacing.gutter,
  },
  message: { flex: 1 },
});
