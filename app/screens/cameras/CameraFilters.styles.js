import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  pill: { marginRight: spacing.gap },
});
