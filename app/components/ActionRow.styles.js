import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  row: { paddingRight: 0 },
  error: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
});
