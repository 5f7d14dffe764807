import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  card: { gap: spacing.gutter },
  top: { flexDirection: "row", alignItems: "flex-start", gap: spacing.small },
  words: { flex: 1, gap: spacing.tiny },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
  answer: { flexGrow: 1 },
});
