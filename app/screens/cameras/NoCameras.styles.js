import { StyleSheet } from "react-native";

export default StyleSheet.create({
  state: { minHeight: 460 },
});
