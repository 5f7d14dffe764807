import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  kinds: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.tiny },
});
