import { StyleSheet } from "react-native";
import { colors, fonts, radii, spacing } from "../theme";

export default StyleSheet.create({
  field: { gap: spacing.gap },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.field,
    borderColor: colors.line,
    borderWidth: 1,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: spacing.gutter, marginRight: -spacing.tiny },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.gutter,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box around it shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.gutter,
    textAlignVertical: "top",
  },
});
