import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../../theme";

export default StyleSheet.create({
  picture: { position: "absolute", inset: 0, pointerEvents: "none" },
  video: { position: "absolute", width: "100%", height: "100%" },
  centred: { flex: 1, alignItems: "center", justifyContent: "center" },
  play: {
    width: 68,
    height: 68,
    paddingLeft: spacing.tiny,
    borderRadius: radii.pill,
    borderColor: colors.accent,
    borderWidth: 1.5,
    backgroundColor: colors.card,
  },
  note: {
    position: "absolute",
    top: spacing.small,
    maxWidth: "90%",
    alignSelf: "center",
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
});
