import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  ring: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  liveRing: { borderColor: colors.danger },
  dot: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  stop: { width: 20, height: 20, borderRadius: radii.badge },
});
