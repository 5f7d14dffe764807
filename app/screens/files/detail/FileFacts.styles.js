import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.small,
    paddingVertical: spacing.gap,
  },
  name: { maxWidth: "100%" },
  facts: { flexDirection: "row", flexWrap: "wrap" },
});
