import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  field: { gap: spacing.small, padding: spacing.gutter },
  divided: {
    borderTopColor: colors.line,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  inTrouble: {
    position: "absolute",
    inset: spacing.tiny,
    borderRadius: radii.field,
    borderColor: colors.danger,
    borderWidth: 1,
  },
  words: { gap: 2 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.small,
  },
  verdicts: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
});
