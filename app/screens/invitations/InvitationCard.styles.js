import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  card: { gap: spacing.gutter },
  top: { flexDirection: "row", alignItems: "flex-start", gap: spacing.small },
  name: { flex: 1 },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
  answer: { flexGrow: 1 },
});
