import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  // The pills scroll to the screen's edge.
  sites: { marginHorizontal: -spacing.gutter },
  pills: { paddingLeft: spacing.gutter, paddingRight: spacing.gap },
  pill: { marginRight: spacing.gap },
});
