import { StyleSheet } from "react-native";
import { colors, radii } from "../../../theme";

export default StyleSheet.create({
  window: { borderRadius: radii.field, backgroundColor: colors.raised },
  add: { alignSelf: "flex-start" },
});
