import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  pill: { flexGrow: 1, paddingHorizontal: spacing.gap },
});
