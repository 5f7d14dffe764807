import { sizeOf } from "@gloaming/modules/sd-card";
import useConfirm from "../../../hooks/useConfirm";
import useHasWifi from "../../../hooks/useHasWifi";
import useServices from "../../../hooks/useServices";
import useToast from "../../../hooks/useToast";
import { describeLoss } from "../../../utils/fileWords";
import { countOf, formatBytes } from "../../../utils/format";

/** Confirms, then deletes. The function resolves with whether every file went. */
export default function useDeleteFromCard(cameraId, task) {
  const card = useServices().sdCard.card(cameraId);
  const hasWifi = useHasWifi(cameraId);
  const confirm = useConfirm();
  const toast = useToast();

  return async (files, remove = card.deleteFiles) => {
    if (!hasWifi) {
      toast("Connect to the camera's WiFi to delete files");
      return false;
    }
    const amount = countOf(files.length, "file");
    const isConfirmed = await confirm({
      title: `Delete ${amount}?`,
      message: describeLoss(await card.describeLoss(files)),
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return false;

    const areAllGone = await task.track(
      { label: `Deleting ${amount}`, failedAs: "not deleted" },
      ({ onProgress }) => remove(files, { onProgress }),
    );
    if (areAllGone) {
      toast(`${amount} deleted, ${formatBytes(sizeOf(files))} freed`);
    }
    return areAllGone;
  };
}
