import Slider from "@react-native-community/slider";
import { View } from "react-native";
import IconButton from "../../components/IconButton";
import { colors } from "../../theme";
import { tick } from "../../utils/haptics";
import styles from "./SliderControl.styles";

/** Moves from stop to stop, evenly spaced, so that 5 s is as easy to hit as 30 min. */
export default function SliderControl({
  setting,
  choices,
  value,
  disabled,
  onChange,
}) {
  // The camera can hold a number of seconds that lies between two stops.
  const stops = choices.includes(value)
    ? choices
    : [...choices, value].sort((a, b) => a - b);
  // Counted from 1, because the slider takes a value of 0 for no value.
  const position = stops.indexOf(value) + 1;

  function moveTo(next) {
    if (next === position) return;
    tick();
    onChange(stops[next - 1]);
  }

  return (
    <View style={styles.control}>
      <IconButton
        icon="remove"
        size={20}
        label={`Decrease ${setting.label}`}
        disabled={disabled || position === 1}
        onPress={() => moveTo(position - 1)}
        style={styles.step}
      />
      <Slider
        accessibilityLabel={setting.label}
        aria-valuemin={1}
        aria-valuemax={stops.length}
        aria-valuenow={position}
        aria-valuetext={setting.describe(value)}
        // The native slider does not read aria props.
        accessibilityValue={{ text: setting.describe(value) }}
        minimumValue={1}
        maximumValue={stops.length}
        step={1}
        value={position}
        disabled={disabled}
        tapToSeek
        onValueChange={(next) => moveTo(Math.round(next))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <IconButton
        icon="add"
        size={20}
        label={`Increase ${setting.label}`}
        disabled={disabled || position === stops.length}
        onPress={() => moveTo(position + 1)}
        style={styles.step}
      />
    </View>
  );
}
