import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  days: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
});
