import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.tiny,
  },
  words: {
    flex: 1,
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.small,
  },
  figures: { fontVariant: ["tabular-nums"] },
  progress: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
});
