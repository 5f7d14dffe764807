import { View } from "react-native";
import Card from "../../components/Card";
import Fact from "../../components/Fact";
import Text from "../../components/Text";
import useMembers from "../../hooks/useMembers";
import useUser from "../../hooks/useUser";
import MountPhoto from "./MountPhoto";
import styles from "./PlacementDetails.styles";
import { factsOf } from "./placementFacts";
import PlacementMap from "./PlacementMap";
import ThreeWords from "./ThreeWords";

function usePlacerName({ cameraId, byUserId }) {
  const user = useUser();
  const member = useMembers(cameraId).find(({ userId }) => userId === byUserId);
  if (byUserId === user.id) return "you";
  return member?.name ?? "a former member";
}

export default function PlacementDetails({ placement }) {
  const placerName = usePlacerName(placement);

  return (
    <>
      <PlacementMap pin={placement} fix={placement} />
      <ThreeWords placement={placement} />
      {/* Focusable, so that a keyboard can scroll a page with no controls. */}
      <Card tabIndex={0} style={styles.card}>
        {Boolean(placement.notes) && <Text selectable>{placement.notes}</Text>}
        <View style={styles.facts}>
          {factsOf(placement).map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </View>
        <Text variant="secondary">Recorded by {placerName}</Text>
      </Card>
      <MountPhoto placement={placement} />
    </>
  );
}
