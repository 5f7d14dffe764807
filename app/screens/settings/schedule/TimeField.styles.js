import { StyleSheet } from "react-native";
import { colors, radii, spacing, TAP_SIZE, type } from "../../../theme";

export default StyleSheet.create({
  picker: {
    minHeight: TAP_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
  time: { ...type.heading, color: colors.text },
  error: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
});
