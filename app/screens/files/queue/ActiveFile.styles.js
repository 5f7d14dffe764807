import { StyleSheet } from "react-native";
import { colors, radii, spacing, TAP_SIZE } from "../../../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  thumbnail: {
    width: TAP_SIZE,
    height: TAP_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raised,
  },
  meter: { flex: 1, gap: spacing.gap },
  words: { flexDirection: "row", alignItems: "center", gap: spacing.small },
  name: { flex: 1 },
});
