import { StyleSheet } from "react-native";
import { contentColumn, spacing, TAP_SIZE } from "../theme";

export default StyleSheet.create({
  page: {
    ...contentColumn,
    minHeight: 58,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.tiny,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
  bar: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.tiny,
  },
  start: { flexGrow: 1, minWidth: TAP_SIZE },
  titles: { flexShrink: 1 },
  centred: { textAlign: "center" },
  end: {
    flexGrow: 1,
    minWidth: TAP_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
  },
});
