import { StyleSheet } from "react-native";
import { colors, spacing } from "../../../theme";

export default StyleSheet.create({
  pinned: {
    position: "absolute",
    top: 0,
    width: "100%",
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.ground,
  },
});
