import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  card: {
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
