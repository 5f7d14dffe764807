import { StyleSheet } from "react-native";
import { contentColumn, spacing } from "../theme";

export default StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  header: { gap: spacing.small },
  card: { paddingTop: spacing.small },
});
