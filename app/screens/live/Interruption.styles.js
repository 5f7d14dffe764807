import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  failure: { flexGrow: 1 },
  waiting: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.gap,
    pointerEvents: "none",
  },
});
