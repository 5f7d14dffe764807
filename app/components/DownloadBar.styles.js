import { StyleSheet } from "react-native";
import { colors, contentColumn, radii, spacing } from "../theme";

export default StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.ground },
  dock: {
    ...contentColumn,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tiny,
  },
  bar: {
    borderRadius: radii.card,
    borderColor: colors.line,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
});
