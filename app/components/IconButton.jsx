import Icon from "./Icon";
import styles from "./IconButton.styles";
import Touchable from "./Touchable";

export default function IconButton({
  icon,
  label,
  tone = "text",
  size = 24,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}
