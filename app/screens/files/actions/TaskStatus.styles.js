import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  progress: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
  },
  meter: { flex: 1, gap: spacing.gap },
});
