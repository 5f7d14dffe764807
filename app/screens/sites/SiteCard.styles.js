import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: 0,
    paddingRight: spacing.gap,
  },
  site: { flex: 1, paddingVertical: spacing.gutter },
});
