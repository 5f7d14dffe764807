import { can } from "@gloaming/modules/rules";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import CaptureBar from "../../components/CaptureBar";
import ClockWarning from "../../components/ClockWarning";
import RefusedEdits from "../../components/RefusedEdits";
import Screen from "../../components/Screen";
import WifiNeeded from "../../components/WifiNeeded";
import useCamera from "../../hooks/useCamera";
import useCameraLink from "../../hooks/useCameraLink";
import CameraMenu from "./CameraMenu";
import CameraRows from "./CameraRows";
import ConnectButton from "./ConnectButton";
import Hero from "./Hero";
import LinkProblem from "./LinkProblem";
import StatusTiles from "./StatusTiles";
import Warnings from "./Warnings";

function footerFor(camera, link) {
  if (link.connected) {
    return can(camera.role, "capture") && <CaptureBar cameraId={camera.id} />;
  }
  return (
    <>
      <LinkProblem error={link.error} role={camera.role} />
      <ConnectButton cameraId={camera.id} link={link} />
    </>
  );
}

export default function DashboardScreen({ route }) {
  const { cameraId, connectAtOnce } = route.params;
  const camera = useCamera(cameraId);
  const link = useCameraLink(cameraId);
  const status = link.status ?? camera.lastStatus;
  const isFocused = useIsFocused();
  const hasWifiNews = link.wifi !== "off" || Boolean(link.wifiError);

  const connect = useEffectEvent(link.connect);
  useEffect(() => {
    if (connectAtOnce) connect();
  }, [connectAtOnce]);

  return (
    <Screen
      title={camera.name}
      subtitle={camera.siteName}
      right={<CameraMenu camera={camera} link={link} />}
      footer={footerFor(camera, link)}
    >
      <RefusedEdits cameraId={cameraId} kinds={["camera"]} />
      <Hero cameraId={cameraId} link={link} status={status} />
      {isFocused && link.connected && hasWifiNews && (
        <WifiNeeded compact cameraId={cameraId} purpose="to see pictures" />
      )}
      <StatusTiles status={status} />
      {status && <Warnings camera={camera} status={status} />}
      <ClockWarning cameraId={cameraId} />
      <CameraRows camera={camera} status={status} />
    </Screen>
  );
}
