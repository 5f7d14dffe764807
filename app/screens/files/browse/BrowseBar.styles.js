import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../../theme";

export default StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: spacing.small },
  main: { flex: 1 },
  round: {
    width: 50,
    height: 50,
    borderRadius: radii.pill,
    borderColor: colors.line,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
});
