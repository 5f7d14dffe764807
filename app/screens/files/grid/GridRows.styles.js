import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  row: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: "row",
    gap: spacing.gap,
  },
});
