import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  steps: { flexDirection: "row", gap: spacing.gap },
  step: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  reached: { backgroundColor: colors.accent },
  heading: { flexGrow: 0, paddingHorizontal: 0, paddingBottom: spacing.gap },
  tight: { gap: spacing.tiny, paddingTop: 0, paddingBottom: 0 },
});
