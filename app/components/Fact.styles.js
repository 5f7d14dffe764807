import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  fact: {
    flexBasis: "50%",
    flexGrow: 1,
    flexDirection: "row",
    gap: spacing.small,
    paddingVertical: spacing.gap,
    paddingRight: spacing.gap,
  },
  icon: { marginTop: spacing.small },
  words: { flex: 1 },
});
