import { useStore } from "zustand";
import useServices from "./useServices";

/** The newest file on a camera's card that this phone knows of. */
export default function useLatestFile(cameraId) {
  return useStore(
    useServices().sdCard.summaries.store,
    (state) => state.byCamera.get(cameraId)?.latest,
  );
}
