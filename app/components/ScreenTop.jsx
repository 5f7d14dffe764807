import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import IconButton from "./IconButton";
import styles from "./ScreenTop.styles";
import Text from "./Text";

function Back({ onBack }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label="Back"
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
}

/** A tab's large title, or a stacked screen's bar with its way back. */
export default function ScreenTop({ title, subtitle, large, right, onBack }) {
  if (large) {
    return (
      <View style={styles.page}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {right}
      </View>
    );
  }

  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        <Back onBack={onBack} />
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.centred}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" numberOfLines={1} style={styles.centred}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.end}>{right}</View>
    </View>
  );
}
