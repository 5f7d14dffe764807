import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gutter,
    padding: 12,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  picture: {
    width: "26%",
    maxWidth: 96,
    aspectRatio: 1,
    borderRadius: radii.thumbnail,
  },
  summary: { flex: 1, gap: spacing.tiny },
  // The badge drops below a name that needs the whole width.
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.tiny,
  },
  name: { maxWidth: "100%" },
});
