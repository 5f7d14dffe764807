import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  top: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingVertical: spacing.gap,
  },
  name: { flex: 1 },
  facts: { flexDirection: "row", flexWrap: "wrap" },
});
