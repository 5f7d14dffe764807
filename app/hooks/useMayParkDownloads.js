import { useCallback } from "react";
import { countOf } from "../utils/format";
import useConfirm from "./useConfirm";
import useServices from "./useServices";

/** Asks before the link is taken from a camera whose files are still being saved. */
export default function useMayParkDownloads() {
  const { sdCard } = useServices();
  const confirm = useConfirm();

  return useCallback(
    async (nextCameraId) => {
      const { batches } = sdCard.downloads.store.getState();
      const saving = batches.find(
        ({ phase, cameraId }) =>
          phase === "saving" && cameraId !== nextCameraId,
      );
      if (!saving) return true;

      return confirm({
        title: `Disconnect from ${saving.cameraName}?`,
        message: `It still has ${countOf(saving.remaining, "file")} to save. Saving carries on when you next connect to it.`,
        confirmLabel: nextCameraId ? "Switch camera" : "Disconnect",
        cancelLabel: "Keep saving",
      });
    },
    [sdCard, confirm],
  );
}
