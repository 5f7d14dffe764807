import { StyleSheet } from "react-native";
import { colors, glow, spacing } from "../theme";

export default StyleSheet.create({
  emblem: {
    ...glow,
    width: 96,
    height: 96,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.gutter,
    borderRadius: 34,
    borderColor: colors.accent,
    borderWidth: 2,
    backgroundColor: colors.ground,
  },
});
