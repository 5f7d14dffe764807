import { TextInput, View } from "react-native";
import styles from "./CodeField.styles";
import FieldError from "./FieldError";
import Text from "./Text";

const PLACES = [0, 1, 2, 3, 4, 5];

const digitsIn = (text) =>
  text.normalize("NFKC").replace(/\D/g, "").slice(0, PLACES.length);

/** Six boxes under one see-through input, so that pasting and autofill work. */
export default function CodeField({
  label,
  value,
  onChangeText,
  error,
  editable = true,
  ...input
}) {
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={[styles.boxes, !editable && styles.locked]}>
          {PLACES.map((place) => (
            <View
              key={place}
              style={[
                styles.box,
                editable && place === value.length && styles.next,
              ]}
            >
              <Text variant="display">{value[place]}</Text>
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
          onChangeText={(text) => onChangeText(digitsIn(text))}
          style={styles.input}
          {...input}
        />
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}
