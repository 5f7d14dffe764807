import { useState } from "react";
import Screen from "../../components/Screen";
import WifiNeeded from "../../components/WifiNeeded";
import useCamera from "../../hooks/useCamera";
import useCameraLink from "../../hooks/useCameraLink";
import Viewfinder from "./Viewfinder";

export default function LiveViewScreen({ route }) {
  const { cameraId } = route.params;
  const camera = useCamera(cameraId);
  const link = useCameraLink(cameraId);
  const [wasWatching, setWasWatching] = useState(false);

  // Once open, the viewfinder brings lost WiFi back itself, unless that takes the user's help.
  const canRecover = link.cameraId === cameraId && link.wifi !== "manual";
  const isWatching = link.wifi === "connected" || (wasWatching && canRecover);
  if (isWatching !== wasWatching) setWasWatching(isWatching);

  if (isWatching) return <Viewfinder camera={camera} link={link} />;
  return (
    <Screen title="Live view" subtitle={camera.name} scroll={false}>
      <WifiNeeded cameraId={cameraId} purpose="to watch live" />
    </Screen>
  );
}
