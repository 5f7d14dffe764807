import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export default StyleSheet.create({
  frame: {
    aspectRatio: 3 / 2,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  map: { position: "absolute", inset: 0 },
});
