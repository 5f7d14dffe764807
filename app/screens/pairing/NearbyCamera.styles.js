import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export default StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 2 },
  bar: { width: 4, borderRadius: 1, backgroundColor: colors.outline },
  lit: { backgroundColor: colors.accent },
});
