import { StyleSheet } from "react-native";
import { colors, spacing } from "../../../theme";

const FRAME_SIZE = 48;
const FRAME_RADIUS = 11;

export const FRAME_PITCH = FRAME_SIZE + spacing.gap;

export default StyleSheet.create({
  frames: { paddingLeft: spacing.gutter, paddingRight: spacing.gap },
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    marginRight: spacing.gap,
    overflow: "hidden",
    borderRadius: FRAME_RADIUS,
    backgroundColor: colors.card,
  },
  ring: {
    position: "absolute",
    inset: 0,
    borderRadius: FRAME_RADIUS,
    borderColor: colors.accent,
    borderWidth: 2,
  },
});
