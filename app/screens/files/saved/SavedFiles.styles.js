import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.tiny },
});
