import { StyleSheet } from "react-native";

export default StyleSheet.create({
  frame: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  picture: { position: "absolute", inset: 0 },
});
