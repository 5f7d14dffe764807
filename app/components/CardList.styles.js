import { StyleSheet } from "react-native";
import { contentColumn, spacing } from "../theme";

export default StyleSheet.create({
  list: { ...contentColumn, flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  header: { gap: spacing.small },
  card: { paddingTop: spacing.small },
});
