import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  field: { gap: spacing.gap },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
  action: { flexGrow: 1 },
});
