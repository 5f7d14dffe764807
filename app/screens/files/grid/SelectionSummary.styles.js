import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -spacing.gap,
    marginRight: -spacing.gutter,
  },
  count: { flex: 1 },
});
