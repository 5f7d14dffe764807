import { formatCoordinates } from "@gloaming/modules/rules";
import { View } from "react-native";
import Text from "../../components/Text";
import styles from "./ThreeWords.styles";

/** Each word is its own text, so that a long code wraps after a dot. */
function Code({ code }) {
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={code}
      style={styles.code}
    >
      {code.match(/\w+\.?/g).map((word, place) => (
        <Text key={place} variant="display" tone="accent">
          {word}
        </Text>
      ))}
    </View>
  );
}

export default function ThreeWords({ placement }) {
  const { threeWords } = placement;

  return (
    <View style={styles.address}>
      {Boolean(threeWords) && <Code code={threeWords} />}
      <Text selectable variant="heading">
        {formatCoordinates(placement)}
      </Text>
      <Text variant="secondary">
        {threeWords
          ? "The three words are Gloaming's own code, not a what3words address."
          : "Saved on this phone. The three-word code fills in at the next sync."}
      </Text>
    </View>
  );
}
