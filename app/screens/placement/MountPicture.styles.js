import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export default StyleSheet.create({
  frame: {
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  photo: { flex: 1 },
});
