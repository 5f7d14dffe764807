import { StyleSheet } from "react-native";
import { colors, radii, spacing, TAP_SIZE } from "../../../theme";
import { HEADING_HEIGHT } from "./metrics";

export default StyleSheet.create({
  scrubber: {
    position: "absolute",
    top: HEADING_HEIGHT,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.large,
  },
  bubble: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  grip: { width: TAP_SIZE, height: TAP_SIZE, alignItems: "flex-end" },
  handle: {
    width: 32,
    height: TAP_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: TAP_SIZE / 2,
    borderBottomLeftRadius: TAP_SIZE / 2,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRightWidth: 0,
    backgroundColor: colors.raised,
  },
});
