import styles from "./Button.styles";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Text from "./Text";
import Touchable from "./Touchable";

const TONES = {
  primary: "onAccent",
  outline: "accent",
  plain: "accent",
  danger: "danger",
};

export default function Button({
  label,
  icon,
  variant = "primary",
  busy = false,
  disabled = false,
  compact = false,
  style,
  ...props
}) {
  const tone = TONES[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {busy && <Spinner tone={tone} />}
      {!busy && icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
