import { StyleSheet } from "react-native";
import { spacing, TAP_SIZE } from "../theme";

export default StyleSheet.create({
  line: {
    minHeight: TAP_SIZE,
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
  },
  label: { flexShrink: 1 },
});
