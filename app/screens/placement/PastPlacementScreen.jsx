import Screen from "../../components/Screen";
import useCamera from "../../hooks/useCamera";
import useCloud from "../../hooks/useCloud";
import PlacementDetails from "./PlacementDetails";

export default function PastPlacementScreen({ route }) {
  const { cameraId, placementId } = route.params;
  const camera = useCamera(cameraId);
  const placement = useCloud(({ rows }) => rows.placement.get(placementId));

  return (
    <Screen title="Earlier placement" subtitle={camera.name}>
      {placement && <PlacementDetails placement={placement} />}
    </Screen>
  );
}
