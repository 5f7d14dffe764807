import { useStore } from "zustand";
import Button from "../../components/Button";
import useServices from "../../hooks/useServices";

/** Goes on to WiFi only if files from this camera are waiting to be saved. */
export default function ConnectButton({ cameraId, link }) {
  const { downloads } = useServices().sdCard;
  const isWaitingHere = (batch) =>
    batch.cameraId === cameraId && batch.phase === "waiting";
  const needsWifi = useStore(downloads.store, ({ batches }) =>
    batches.some(isWaitingHere),
  );

  return (
    <Button
      icon="link"
      label={link.connecting ? "Finding the camera…" : "Connect"}
      busy={link.connecting}
      onPress={needsWifi ? link.connectWifi : link.connect}
    />
  );
}
