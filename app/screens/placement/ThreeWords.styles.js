import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  address: { gap: spacing.tiny, paddingHorizontal: spacing.tiny },
  code: { flexDirection: "row", flexWrap: "wrap" },
});
