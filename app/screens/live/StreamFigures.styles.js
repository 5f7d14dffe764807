import { StyleSheet } from "react-native";
import { colors, fonts, radii, spacing } from "../../theme";

export default StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    borderColor: colors.line,
    borderWidth: 1,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
  live: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  lamp: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  liveWord: { fontFamily: fonts.semibold },
  // Wide enough that the pill does not twitch as the digits change.
  figure: { minWidth: 88, textAlign: "center", fontVariant: ["tabular-nums"] },
});
