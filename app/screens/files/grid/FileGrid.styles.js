import { StyleSheet } from "react-native";

export default StyleSheet.create({
  grid: { flex: 1, overflow: "hidden" },
  content: { flexGrow: 1 },
});
