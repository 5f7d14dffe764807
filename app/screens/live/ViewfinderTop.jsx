import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import IconButton from "../../components/IconButton";
import Text from "../../components/Text";
import StreamFigures from "./StreamFigures";
import styles from "./ViewfinderTop.styles";

/** Each part has a dark ground of its own, to stay readable over snow or sky. */
export default function ViewfinderTop({ name, picture, inOneLine }) {
  const navigation = useNavigation();

  return (
    <View style={[styles.top, inOneLine && styles.oneLine]}>
      <View style={inOneLine ? styles.shortBar : styles.fullBar}>
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={() => navigation.goBack()}
          style={styles.back}
        />
        <View style={styles.name}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={inOneLine ? 1 : 2}
            style={styles.centred}
          >
            {name}
          </Text>
        </View>
        {!inOneLine && <View style={styles.counterweight} />}
      </View>
      {picture && <StreamFigures {...picture} />}
    </View>
  );
}
