import { StyleSheet } from "react-native";
import { colors, contentColumn, spacing } from "../theme";

export default StyleSheet.create({
  footer: {
    ...contentColumn,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderTopColor: "transparent",
    borderTopWidth: 1,
  },
  ruled: { borderTopColor: colors.line },
});
