import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  error: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
});
