import {
  isConnected,
  isConnecting,
  stateFor,
} from "@gloaming/modules/camera-link";
import { useCallback, useEffect } from "react";
import { useStore } from "zustand";
import useMayParkDownloads from "./useMayParkDownloads";
import useServices from "./useServices";

/** The link to one camera. It is kept open for as long as the caller is mounted. */
export default function useCameraLink(cameraId) {
  const { link } = useServices();
  const mayParkDownloads = useMayParkDownloads();
  const state = useStore(link.store, (whole) => stateFor(whole, cameraId));
  const connected = isConnected(state);

  useEffect(() => link.hold(cameraId), [link, cameraId]);

  // These resolve with whether they worked. Why not is in `error` or `wifiError`.
  const connect = useCallback(
    async () =>
      (await mayParkDownloads(cameraId)) && succeeds(link.connect(cameraId)),
    [link, cameraId, mayParkDownloads],
  );
  const connectWifi = useCallback(
    async () => (await connect()) && succeeds(link.needWifi()),
    [link, connect],
  );

  async function disconnect() {
    if (await mayParkDownloads()) await link.disconnect();
  }

  return {
    ...state,
    connected,
    connecting: isConnecting(state),
    status: connected ? state.status : null,
    connect,
    connectWifi,
    cancelWifi: connected ? link.dropWifi : link.disconnect,
    disconnect,
  };
}

function succeeds(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}
