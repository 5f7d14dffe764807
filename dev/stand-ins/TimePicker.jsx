import { StyleSheet, View } from "react-native";

/** The browser's own time input. It is empty while half typed, which a phone's picker never is. */
export default function TimePicker({
  label,
  value,
  onChange,
  style,
  textStyle,
}) {
  const { color, fontFamily, fontSize } = StyleSheet.flatten(textStyle);

  return (
    <View style={style}>
      <input
        type="time"
        aria-label={label}
        value={value}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          flexGrow: 1,
          border: 0,
          background: "none",
          colorScheme: "dark",
          color,
          fontFamily,
          fontSize,
        }}
      />
    </View>
  );
}
