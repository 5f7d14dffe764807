import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  dot: {
    position: "absolute",
    top: -1,
    right: -5,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderColor: colors.ground,
    borderWidth: 2,
    backgroundColor: colors.accent,
  },
});
