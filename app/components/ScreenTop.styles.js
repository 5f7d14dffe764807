import { StyleSheet } from "react-native";
import { contentColumn, spacing, TAP_SIZE } from "../theme";

export default StyleSheet.create({
  page: {
    ...contentColumn,
    minHeight: 66,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.tiny,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.gap,
  },
  bar: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.tiny,
  },
  titles: { flex: 1, paddingVertical: spacing.gap },
  centred: { textAlign: "center" },
  end: {
    minWidth: TAP_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
  },
});
