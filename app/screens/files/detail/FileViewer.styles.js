import { StyleSheet } from "react-native";
import { contentColumn, spacing } from "../../../theme";

export default StyleSheet.create({
  picture: { width: "100%", maxHeight: "62%", aspectRatio: 4 / 3 },
  enlarged: { flex: 1 },
  details: {
    ...contentColumn,
    gap: spacing.gutter,
    paddingVertical: spacing.gutter,
  },
  words: { gap: spacing.gutter, paddingHorizontal: spacing.gutter },
});
