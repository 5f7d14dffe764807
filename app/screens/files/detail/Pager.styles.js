import { StyleSheet } from "react-native";

export default StyleSheet.create({
  pager: { overflow: "hidden" },
  page: { position: "absolute", inset: 0 },
});
