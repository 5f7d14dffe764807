import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  header: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    paddingBottom: spacing.tiny,
  },
  age: { textAlign: "center" },
});
