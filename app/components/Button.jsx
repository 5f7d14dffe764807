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
  resting: "text",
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
  // Amber marks what to do next, so a main button that cannot be pressed goes grey.
  const isInactive = disabled || busy;
  const look = variant === "primary" && isInactive ? "resting" : variant;
  const tone = TONES[look];
  return (
    <Touchable
      aria-busy={busy}
      disabled={isInactive}
      style={[styles.button, styles[look], compact && styles.compact, style]}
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
