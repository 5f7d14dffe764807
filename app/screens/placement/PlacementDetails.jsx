import { View } from "react-native";
import Card from "../../components/Card";
import Fact from "../../components/Fact";
import Text from "../../components/Text";
import useMembers from "../../hooks/useMembers";
import MountPhoto from "./MountPhoto";
import styles from "./PlacementDetails.styles";
import { factsOf } from "./placementFacts";
import PlacementMap from "./PlacementMap";
import ThreeWords from "./ThreeWords";

export default function PlacementDetails({ placement }) {
  const placer = useMembers(placement.cameraId).find(
    ({ userId }) => userId === placement.byUserId,
  );

  return (
    <>
      <PlacementMap pin={placement} fix={placement} />
      <ThreeWords placement={placement} />
      <Card style={styles.card}>
        {Boolean(placement.notes) && <Text selectable>{placement.notes}</Text>}
        <View style={styles.facts}>
          {factsOf(placement, placer).map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </View>
      </Card>
      <MountPhoto placement={placement} />
    </>
  );
}
