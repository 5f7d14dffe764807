import { StyleSheet } from "react-native";
import { spacing, TAP_SIZE } from "../../../theme";

export default StyleSheet.create({
  days: { flexDirection: "row", flexWrap: "wrap", gap: spacing.tiny },
  day: { flexGrow: 1, minWidth: TAP_SIZE, paddingHorizontal: spacing.tiny },
  dayOfFour: { flexGrow: 0, minWidth: "23%" },
});
