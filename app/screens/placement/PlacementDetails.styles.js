import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  card: { gap: spacing.gutter },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginVertical: -spacing.gap,
  },
});
