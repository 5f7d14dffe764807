import { View } from "react-native";
import Icon from "./Icon";
import Row from "./Row";
import Section from "./Section";

const CHOSEN = { name: "radio-button-on", tone: "accent" };
const NOT_CHOSEN = { name: "radio-button-off", tone: "secondary" };

/** A choice of one, as rows, for options that need explaining. */
export default function ChoiceList({
  label,
  options,
  value,
  onChange,
  disabled,
}) {
  return (
    <Section>
      <View role="radiogroup" aria-label={label}>
        {options.map(({ value: option, ...row }) => (
          <Row
            key={option}
            role="radio"
            aria-checked={option === value}
            disabled={disabled}
            onPress={() => onChange(option)}
            right={
              <Icon size={24} {...(option === value ? CHOSEN : NOT_CHOSEN)} />
            }
            {...row}
          />
        ))}
      </View>
    </Section>
  );
}
