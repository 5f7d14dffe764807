import { StyleSheet } from "react-native";

export default StyleSheet.create({
  blocked: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
