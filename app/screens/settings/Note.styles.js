import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  note: { flexDirection: "row", gap: spacing.gap },
  centred: { justifyContent: "center" },
  message: { flexShrink: 1 },
});
