import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";
import { HEADING_HEIGHT } from "./metrics";

export default StyleSheet.create({
  heading: {
    width: "100%",
    height: HEADING_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
  },
  counts: { flex: 1, textAlign: "right" },
  tick: { marginRight: 5 },
});
