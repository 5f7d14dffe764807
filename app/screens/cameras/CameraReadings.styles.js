import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  readings: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.gutter,
    rowGap: spacing.tiny,
    marginTop: spacing.tiny,
  },
  reading: { flexDirection: "row", alignItems: "center", gap: spacing.tiny },
});
