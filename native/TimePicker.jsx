import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { Platform, Pressable, Text } from "react-native";

const TIME_FORMAT = "HH:mm";
// Today might be the day on which the clocks skip an hour.
const ORDINARY_DAY = new Date(2025, 0, 15);
const PRESSED = { opacity: 0.6 };

/** A time of day as "HH:mm": a picker in place on iOS, a button and dialog on Android. */
export default function TimePicker({
  label,
  value,
  onChange,
  onError,
  accentColor,
  style,
  textStyle,
}) {
  const picker = {
    mode: "time",
    value: parse(value, TIME_FORMAT, ORDINARY_DAY),
    onValueChange: (event, time) => onChange(format(time, TIME_FORMAT)),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        accentColor={accentColor}
        display="compact"
        locale="en-GB"
        themeVariant="dark"
      />
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={() =>
        DateTimePickerAndroid.open({ ...picker, is24Hour: true, onError })
      }
      style={({ pressed }) => [style, pressed && PRESSED]}
    >
      <Text style={textStyle}>{value}</Text>
    </Pressable>
  );
}
