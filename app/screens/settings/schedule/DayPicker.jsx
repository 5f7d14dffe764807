import { WEEK } from "@gloaming/modules/rules";
import { useController } from "react-hook-form";
import { View } from "react-native";
import FieldError from "../../../components/FieldError";
import Pill from "../../../components/Pill";
import styles from "./DayPicker.styles";

export default function DayPicker({ control }) {
  const { field, fieldState } = useController({ control, name: "days" });
  const { value: days, onChange } = field;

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
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
