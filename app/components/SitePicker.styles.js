import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  picker: { gap: spacing.gap },
});
