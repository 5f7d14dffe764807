import { can } from "@gloaming/modules/rules";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import RefusedEdits from "../../components/RefusedEdits";
import Screen from "../../components/Screen";
import useCamera from "../../hooks/useCamera";
import useCloud from "../../hooks/useCloud";
import usePlacements from "../../hooks/usePlacements";
import PlacementDetails from "./PlacementDetails";
import PlacementHistory from "./PlacementHistory";

function NotPlaced({ mayPlace }) {
  const isLoaded = useCloud((state) => state.loaded);
  if (!isLoaded) return <EmptyState busy title="Opening placements" />;

  return (
    <EmptyState
      icon="location-outline"
      title="Not placed yet"
      message={
        mayPlace
          ? "Stand by the camera and record the spot, so that you can always find it again."
          : "Its position will show here once the owner or an operator records it."
      }
    />
  );
}

export default function PlacementScreen({ route, navigation }) {
  const { cameraId } = route.params;
  const camera = useCamera(cameraId);
  const [open, ...history] = usePlacements(cameraId);
  const mayPlace = can(camera.role, "place");

  return (
    <Screen
      title="Placement"
      subtitle={camera.name}
      footer={
        mayPlace && (
          <Button
            label="New placement"
            onPress={() => navigation.navigate("NewPlacement", { cameraId })}
          />
        )
      }
    >
      <RefusedEdits cameraId={cameraId} kinds={["placement"]} />
      {open ? (
        <PlacementDetails key={open.id} placement={open} />
      ) : (
        <NotPlaced mayPlace={mayPlace} />
      )}
      {history.length > 0 && <PlacementHistory placements={history} />}
    </Screen>
  );
}
