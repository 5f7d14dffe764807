import { StyleSheet } from "react-native";
import { glow, spacing } from "../../theme";

export default StyleSheet.create({
  brand: {
    flexGrow: 1,
    maxHeight: 380,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.tiny,
    paddingVertical: spacing.large,
  },
  logo: { ...glow, marginBottom: spacing.gutter, borderRadius: 30 },
  motto: { textAlign: "center" },
  form: {
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    gap: spacing.gutter,
  },
});
