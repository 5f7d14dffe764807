import { StyleSheet } from "react-native";
import { radii, TAP_SIZE } from "../theme";

export default StyleSheet.create({
  button: {
    width: TAP_SIZE,
    height: TAP_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
