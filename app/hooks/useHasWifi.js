import { useStore } from "zustand";
import useServices from "./useServices";

/** Whether WiFi to a camera is up. Unlike `useCameraLink`, it does not keep the link open. */
export default function useHasWifi(cameraId) {
  return useStore(
    useServices().link.store,
    (state) => state.cameraId === cameraId && state.wifi === "connected",
  );
}
