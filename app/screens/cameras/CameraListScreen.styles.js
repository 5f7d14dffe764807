import { StyleSheet } from "react-native";
import { contentColumn, spacing } from "../../theme";

export default StyleSheet.create({
  status: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "center",
    marginTop: -spacing.gap,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.tiny,
  },
  syncLine: { flex: 1 },
});
