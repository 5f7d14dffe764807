import { StyleSheet } from "react-native";
import { colors, spacing, TAP_SIZE } from "../../../theme";

export default StyleSheet.create({
  card: { gap: spacing.tiny, paddingVertical: spacing.small },
  bars: {
    height: TAP_SIZE,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 3,
  },
  bar: {
    flex: 1,
    minHeight: 2,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accent,
  },
  passedOver: { backgroundColor: colors.outline },
  axis: { flexDirection: "row", justifyContent: "space-between" },
  chosen: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.small,
  },
  chosenWords: { flex: 1 },
});
