import { StyleSheet } from "react-native";
import { colors, contentColumn, radii, spacing } from "../theme";

export default StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: spacing.large },
  panel: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderColor: colors.line,
    borderWidth: 1,
    borderBottomWidth: 0,
    backgroundColor: colors.sheet,
  },
  top: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.gap,
    paddingLeft: spacing.gutter + spacing.tiny,
  },
  title: { flex: 1 },
  content: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: 0 },
});
