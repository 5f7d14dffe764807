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
  // A wide control drops below the words before they get narrower than their basis.
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.small,
  },
  // A value that does not fit beside its label drops below it.
  words: {
    flexGrow: 1,
    flexBasis: 100,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.small,
  },
  text: { maxWidth: "100%" },
});
