import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  waiting: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
  },
  map: { position: "absolute", inset: 0 },
});
