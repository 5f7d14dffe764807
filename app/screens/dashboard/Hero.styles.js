import { StyleSheet } from "react-native";
import { colors, radii, spacing, TAP_SIZE } from "../../theme";

export default StyleSheet.create({
  hero: { flexDirection: "row" },
  // Gives the picture its shape as a least height, which large text may outgrow.
  strut: { paddingTop: "58%" },
  overlay: {
    flex: 1,
    gap: spacing.tiny,
    justifyContent: "space-between",
    padding: spacing.small,
  },
  picture: { position: "absolute", inset: 0, borderRadius: radii.card },
  edge: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: spacing.gap,
  },
  top: { minHeight: TAP_SIZE, alignItems: "flex-start" },
  centred: { alignSelf: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  overPicture: { borderRadius: radii.pill, backgroundColor: colors.scrim },
});
