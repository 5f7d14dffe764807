import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  card: {
    gap: spacing.small,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.dangerWash,
  },
  summary: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.small,
  },
  words: { flex: 1, gap: spacing.tiny },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.gap,
  },
});
