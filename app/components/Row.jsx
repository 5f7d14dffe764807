import { View } from "react-native";
import Icon from "./Icon";
import styles from "./Row.styles";
import Text from "./Text";
import Touchable from "./Touchable";

export default function Row({
  icon,
  label,
  detail,
  value,
  valueTone = "secondary",
  tone,
  right,
  style,
  ...props
}) {
  const Frame = props.onPress ? Touchable : View;
  const chevron = props.onPress && (
    <Icon name="chevron-forward" size={18} tone="secondary" />
  );

  return (
    <Frame style={[styles.row, style]} {...props}>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <View style={styles.body}>
        <View style={styles.words}>
          <View style={styles.text}>
            <Text tone={tone}>{label}</Text>
            {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
          </View>
          {Boolean(value) && (
            <Text variant="secondary" tone={valueTone} style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {right === undefined ? chevron : right}
      </View>
    </Frame>
  );
}
