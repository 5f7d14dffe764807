import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: "row", gap: spacing.gap },
  wrapped: { flexWrap: "wrap" },
});
