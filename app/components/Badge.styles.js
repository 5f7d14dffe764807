import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.gap,
    paddingVertical: 2,
    borderRadius: radii.badge,
    borderColor: colors.outline,
    borderWidth: 1,
    backgroundColor: colors.raised,
  },
});
