import { StyleSheet } from "react-native";
import { TAP_SIZE } from "../../theme";

export default StyleSheet.create({
  spinner: { width: TAP_SIZE },
});
