import { StyleSheet } from "react-native";
import { colors, spacing, TAP_SIZE } from "../../theme";

export default StyleSheet.create({
  control: { flexDirection: "row", alignItems: "center", gap: spacing.small },
  step: { borderColor: colors.line, borderWidth: 1 },
  slider: { flex: 1, height: TAP_SIZE },
});
