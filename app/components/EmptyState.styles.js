import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
    padding: spacing.large,
  },
  words: { width: "100%", maxWidth: 340, textAlign: "center" },
  actions: {
    width: "100%",
    maxWidth: 300,
    gap: spacing.gap,
    marginTop: spacing.gutter,
  },
});
