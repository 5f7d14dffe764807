import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  proof: { gap: spacing.gutter },
  words: { textAlign: "center" },
});
