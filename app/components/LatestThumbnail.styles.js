import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raised,
  },
  blank: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});
