import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
  // Equal thirds, until a word needs more room than that.
  tile: { flexGrow: 1, minWidth: "29%", padding: 12 },
  gauge: { height: spacing.large, justifyContent: "center" },
});
