import { StyleSheet } from "react-native";
import { colors } from "./theme";

export default StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.ground },
});
