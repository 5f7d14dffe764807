import { StyleSheet } from "react-native";
import { colors, radii, spacing, TAP_SIZE } from "../../theme";

const bar = {
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.gap,
  pointerEvents: "box-none",
};

export default StyleSheet.create({
  top: {
    alignItems: "center",
    gap: spacing.gap,
    padding: spacing.gap,
    pointerEvents: "box-none",
  },
  oneLine: { flexDirection: "row", justifyContent: "space-between" },
  fullBar: { ...bar, alignSelf: "stretch", justifyContent: "space-between" },
  shortBar: { ...bar, flexShrink: 1 },
  back: { backgroundColor: colors.scrim },
  name: {
    flexShrink: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  centred: { textAlign: "center" },
  counterweight: { width: TAP_SIZE },
});
