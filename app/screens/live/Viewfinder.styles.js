import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  // Touches must reach the zoom gestures, not the web view.
  picture: { flex: 1, pointerEvents: "none" },
  stale: { opacity: 0.25 },
  controls: { position: "absolute", pointerEvents: "box-none" },
  sideways: { flexDirection: "row" },
  overPicture: {
    flex: 1,
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  hint: {
    alignSelf: "center",
    margin: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
    textAlign: "center",
    pointerEvents: "none",
  },
  captureBar: {
    justifyContent: "center",
    padding: spacing.small,
    backgroundColor: colors.scrim,
  },
});
