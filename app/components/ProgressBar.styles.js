import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.line },
  fill: { height: "100%", borderRadius: radii.pill },
});
