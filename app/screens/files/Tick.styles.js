import { StyleSheet } from "react-native";
import { colors, radii } from "../../theme";

export default StyleSheet.create({
  ring: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderColor: colors.text,
    borderWidth: 1.5,
    backgroundColor: colors.scrim,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
});
