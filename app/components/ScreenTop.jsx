import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { TAP_SIZE } from "../theme";
import IconButton from "./IconButton";
import styles from "./ScreenTop.styles";
import Text from "./Text";

// Titles never scroll away, so the largest text sizes would leave no room for the screen.
export const TITLE_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

function PageTitle({ title, right }) {
  return (
    <View style={styles.page}>
      <Text role="heading" variant="title" {...TITLE_PROPS}>
        {title}
      </Text>
      {right}
    </View>
  );
}

function Bar({ title, subtitle, right, onBack }) {
  const navigation = useNavigation();
  // Both ends are equally wide, so that the title is in the middle.
  const [endWidth, setEndWidth] = useState(TAP_SIZE);

  return (
    <View style={styles.bar}>
      <View style={{ minWidth: endWidth }}>
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          {...TITLE_PROPS}
          style={styles.centred}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" {...TITLE_PROPS} style={styles.centred}>
            {subtitle}
          </Text>
        )}
      </View>
      <View
        style={styles.end}
        onLayout={({ nativeEvent }) => setEndWidth(nativeEvent.layout.width)}
      >
        {right}
      </View>
    </View>
  );
}

/** A tab's large title, or a stacked screen's bar with its way back. */
export default function ScreenTop({ large, ...props }) {
  return large ? <PageTitle {...props} /> : <Bar {...props} />;
}
