import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: 11,
    borderColor: colors.outline,
    borderWidth: 1,
    backgroundColor: colors.raised,
  },
  trackOn: {
    alignItems: "flex-end",
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  knob: {
    width: 20,
    height: 20,
    borderRadius: 7,
    backgroundColor: colors.secondary,
  },
  knobOn: { backgroundColor: colors.accent },
});
