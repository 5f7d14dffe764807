import { View } from "react-native";
import Spinner from "../../components/Spinner";
import Text from "../../components/Text";
import styles from "./PlacementMap.styles";

/** Holds the map's place, so that the form does not jump when the GPS answers. */
export default function FindingPosition() {
  return (
    <View style={[styles.frame, styles.waiting]}>
      <Spinner />
      <Text tone="secondary">Finding your position…</Text>
    </View>
  );
}
