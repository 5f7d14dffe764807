import { StyleSheet } from "react-native";
import { type } from "../theme";

export default StyleSheet.create({
  label: type.caption,
});
