import { WEEK } from "@gloaming/modules/rules";
import { useController } from "react-hook-form";
import { useWindowDimensions, View } from "react-native";
import FieldError from "../../../components/FieldError";
import Pill from "../../../components/Pill";
import styles from "./DayPicker.styles";

/** Seven thumb-sized days fit in one line on a screen this wide. */
const ONE_LINE_WIDTH = 360;

export default function DayPicker({ control }) {
  const { field, fieldState } = useController({ control, name: "days" });
  const { value: days, onChange } = field;
  const isNarrow = useWindowDimensions().width < ONE_LINE_WIDTH;

  const toggle = (day) =>
    onChange(
      days.includes(day)
        ? days.filter((other) => other !== day)
        : [...days, day],
    );

  return (
    <>
      <View role="group" aria-label="Days" style={styles.days}>
        {WEEK.map(({ day, name, short }) => (
          <Pill
            key={day}
            role="checkbox"
            aria-label={name}
            aria-checked={days.includes(day)}
            selected={days.includes(day)}
            label={short}
            onPress={() => toggle(day)}
            style={[styles.day, isNarrow && styles.dayOfFour]}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
