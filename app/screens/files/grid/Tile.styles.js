import { StyleSheet } from "react-native";
import { colors, radii } from "../../../theme";

const INSET = 5;

export default StyleSheet.create({
  tile: {
    overflow: "hidden",
    borderRadius: radii.thumbnail,
    backgroundColor: colors.card,
  },
  chip: {
    position: "absolute",
    minHeight: 19,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  topLeft: { top: INSET, left: INSET },
  topRight: { position: "absolute", top: INSET, right: INSET },
  bottomLeft: { bottom: INSET, left: INSET },
  bottomRight: { bottom: INSET, right: INSET },
  newDot: {
    position: "absolute",
    top: 9,
    right: 9,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 0 3px ${colors.ground}`,
  },
  selected: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.thumbnail,
    borderColor: colors.accent,
    borderWidth: 2,
    backgroundColor: colors.accentWash,
  },
  progress: {
    position: "absolute",
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
  },
});
