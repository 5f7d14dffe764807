import { StyleSheet } from "react-native";
import { radii, spacing } from "../theme";
import { SHUTTER_SIZE } from "./Shutter.styles";

export default StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  column: { justifyContent: "center", gap: spacing.small },
  slot: { alignItems: "center", gap: spacing.gap },
  third: { flex: 1, maxWidth: 130 },
  level: { height: SHUTTER_SIZE, justifyContent: "center" },
  caption: { textAlign: "center" },
  thumbnail: { width: 52, height: 52, borderRadius: radii.thumbnail },
});
