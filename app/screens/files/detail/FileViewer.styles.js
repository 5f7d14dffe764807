import { StyleSheet } from "react-native";
import { contentColumn, spacing } from "../../../theme";

export default StyleSheet.create({
  enlarged: { flex: 1 },
  details: {
    ...contentColumn,
    gap: spacing.gutter,
    paddingVertical: spacing.gutter,
  },
  words: { gap: spacing.gutter, paddingHorizontal: spacing.gutter },
});
