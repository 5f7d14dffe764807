import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  page: { flexGrow: 1 },
  card: { gap: spacing.small },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.gutter },
  words: { flex: 1 },
  hotspot: {
    padding: spacing.gutter,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
  secondLabel: { marginTop: spacing.small },
});
