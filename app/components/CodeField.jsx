import { TextInput, View } from "react-native";
import useInputFocus from "../hooks/useInputFocus";
import styles from "./CodeField.styles";
import FieldError from "./FieldError";
import Text from "./Text";

const DIGIT_INDEXES = [0, 1, 2, 3, 4, 5];
const CODE_LENGTH = DIGIT_INDEXES.length;

/** A complete code that is pasted after `previousCode` replaces it. */
function extractCode(text, previousCode) {
  const digits = text.normalize("NFKC").replace(/\D/g, "");
  const isCodeAppended =
    digits.startsWith(previousCode) &&
    digits.length === previousCode.length + CODE_LENGTH;
  return isCodeAppended
    ? digits.slice(-CODE_LENGTH)
    : digits.slice(0, CODE_LENGTH);
}

/** Six boxes under one transparent input, so that pasting and autofill work. */
export default function CodeField({
  label,
  value,
  onChangeText,
  error,
  editable = true,
  onBlur,
  ...input
}) {
  const { isFocused, focusHandlers } = useInputFocus(onBlur);

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={[styles.boxes, !editable && styles.locked]}>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                editable && index === value.length && styles.next,
              ]}
            >
              <Text variant="display">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          keyboardAppearance="dark"
          caretHidden
          readOnly={!editable}
          value={value}
          onChangeText={(text) => onChangeText(extractCode(text, value))}
          style={styles.input}
          {...focusHandlers}
          {...input}
        />
      </View>
      <FieldError
        message={error}
        isInputFocused={isFocused}
        style={styles.error}
      />
    </View>
  );
}
