import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  centred: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.gap,
    padding: spacing.gutter,
  },
  words: { maxWidth: 340, textAlign: "center" },
  action: { minWidth: 200, marginTop: spacing.small },
});
