import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "../../components/Button";
import Row from "../../components/Row";
import Section from "../../components/Section";
import { titleOf } from "../../utils/placementWords";
import { formatDay } from "./placementFacts";

const PAGE_SIZE = 25;

export default function PlacementHistory({ placements }) {
  const navigation = useNavigation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const open = ({ id, cameraId }) =>
    navigation.navigate("PastPlacement", { cameraId, placementId: id });

  return (
    <Section title="History">
      {placements.slice(0, shownCount).map((placement) => (
        <Row
          key={placement.id}
          icon="time-outline"
          label={titleOf(placement)}
          detail={`Placed ${formatDay(placement.placedAt)} · Removed\u00a0${formatDay(placement.removedAt)}`}
          onPress={() => open(placement)}
        />
      ))}
      {placements.length > shownCount && (
        <Button
          variant="plain"
          label="Show earlier placements"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
