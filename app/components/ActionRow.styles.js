import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  button: { marginRight: -spacing.gutter },
  error: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
});
