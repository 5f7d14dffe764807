import { StyleSheet } from "react-native";
import { colors, contentColumn, spacing } from "../theme";

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.gutter,
    padding: spacing.gutter,
    paddingTop: spacing.gap,
  },
});
