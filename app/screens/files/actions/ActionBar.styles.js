import { StyleSheet } from "react-native";

export default StyleSheet.create({
  bar: { flexDirection: "row" },
  action: {
    flex: 1,
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  label: { textAlign: "center" },
});
