import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  topic: { gap: spacing.gap, padding: spacing.gap },
});
