import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  choices: { paddingHorizontal: 0, paddingVertical: spacing.tiny },
});
