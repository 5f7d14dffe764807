import { useState } from "react";
import { TextInput, View } from "react-native";
import useInputFocus from "../hooks/useInputFocus";
import { colors } from "../theme";
import styles from "./Field.styles";
import FieldError from "./FieldError";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Text from "./Text";

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false };
// iOS lifts a multiline field above the keyboard only if it grows and does not scroll.
const GROWING = { scrollEnabled: false };

export default function Field({
  label,
  icon,
  error,
  hint,
  secret = false,
  onBlur,
  style,
  ...input
}) {
  const { isFocused, focusHandlers } = useInputFocus(onBlur);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant="secondary">{label}</Text>}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} tone="secondary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.accent}
          secureTextEntry={secret && !isRevealed}
          style={[styles.input, input.multiline && styles.multiline]}
          {...focusHandlers}
          {...(secret && AS_TYPED)}
          {...(input.multiline && GROWING)}
          {...input}
        />
        {secret && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={isRevealed ? "Hide what I typed" : "Show what I typed"}
            tone="secondary"
            size={20}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} isInputFocused={isFocused} />
      {!error && Boolean(hint) && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}
