import { useStore } from "zustand";
import useServices from "./useServices";

/** How many files a camera has taken since its card was last looked at. */
export default function useNewFileCount(cameraId) {
  return useStore(
    useServices().sdCard.summaries.store,
    (state) => state.byCamera.get(cameraId)?.newCount ?? 0,
  );
}
