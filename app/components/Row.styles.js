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
  value: { maxWidth: "50%", textAlign: "right" },
});
