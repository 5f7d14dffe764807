import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  fact: {
    width: "50%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingVertical: spacing.gap,
    paddingRight: spacing.gap,
  },
  words: { flex: 1 },
});
