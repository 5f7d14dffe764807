import Spinner from "../../components/Spinner";
import Text from "../../components/Text";
import MapFrame from "./MapFrame";
import styles from "./PlacementMap.styles";

/** Holds the map's place, so that the form does not jump when the GPS answers. */
export default function FindingPosition() {
  return (
    <MapFrame style={styles.waiting}>
      <Spinner />
      <Text tone="secondary">Finding your position…</Text>
    </MapFrame>
  );
}
