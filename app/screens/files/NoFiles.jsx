import { useStore } from "zustand";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import WifiNeeded from "../../components/WifiNeeded";
import useAction from "../../hooks/useAction";
import useHasWifi from "../../hooks/useHasWifi";
import useServices from "../../hooks/useServices";

function Reason({ cameraId }) {
  const card = useServices().sdCard.card(cameraId);
  const { loaded, noCard, complete, error } = useStore(card.store);
  const hasWifi = useHasWifi(cameraId);
  const { run, busy } = useAction(card.refresh);
  const refresh = (
    <Button variant="outline" label="Refresh" busy={busy} onPress={run} />
  );

  if (noCard) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="No SD card"
        message="Switch the camera off, push a card into its slot until it clicks, then switch it on again."
      />
    );
  }
  if (loaded && !hasWifi) {
    return <WifiNeeded cameraId={cameraId} purpose="to browse files" />;
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Could not read the card"
        message={error.message}
      >
        {refresh}
      </EmptyState>
    );
  }
  if (!complete) {
    return <EmptyState busy icon="images-outline" title="Reading the card" />;
  }
  return (
    <EmptyState
      icon="images-outline"
      title="No files on card"
      message="Photos and videos appear here as soon as the camera takes them."
    >
      {refresh}
    </EmptyState>
  );
}

/** Stands in for a screen of files when there are none to show, and says why. */
export default function NoFiles({ cameraId, title = "Files" }) {
  return (
    <Screen title={title}>
      <Reason cameraId={cameraId} />
    </Screen>
  );
}
