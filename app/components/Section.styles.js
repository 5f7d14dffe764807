import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  section: { gap: spacing.gap },
  margin: { paddingHorizontal: spacing.tiny },
  rows: { padding: 0, paddingVertical: spacing.tiny, overflow: "hidden" },
});
