import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  words: { flex: 1, gap: 2 },
  // A value that does not fit beside its label drops below it.
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.small,
  },
  text: { maxWidth: "100%" },
});
