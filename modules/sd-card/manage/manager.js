import { ignore } from "../../camera-link/index.js";
import { failure } from "../failures.js";
import { createDeleter } from "./deleter.js";
import { createFreeUp } from "./freeUp.js";
import { createLossCounter } from "./loss.js";

/** Everything that takes files off one camera's card. */
export function createManager(cameraId, view, parts) {
  const { link, summaries, saved, downloads, requireRight } = parts;
  const deleteFiles = createDeleter(cameraId, view, parts);
  const describeLoss = createLossCounter(cameraId, parts);

  async function requireNoCaptureSince({ storageId, newestFileId }) {
    const status = await link.refreshStatus();
    if (status.storageId === storageId && status.newestFileId > newestFileId) {
      throw failure("newCapture");
    }
  }

  /** Formats only the card with `confirmedLoss.storageId`, so a swapped card is refused. */
  async function format(confirmedLoss) {
    const { storageId } = confirmedLoss;
    requireRight(cameraId, "format");
    // Checked only when `unsavedCount` is exactly 0; otherwise repeated PIR triggers would block every format.
    if (confirmedLoss.unsavedCount === 0 && !confirmedLoss.isLowerBound) {
      await requireNoCaptureSince(confirmedLoss);
    }
    await link.camera().files.format(storageId);

    await downloads.withdrawCard(storageId);
    await link.refreshStatus().catch(ignore);
    await Promise.allSettled([
      summaries.forgetCard(cameraId, storageId),
      saved.dropCard(storageId),
    ]);
  }

  return {
    deleteFiles,
    describeLoss,
    format,
    ...createFreeUp(deleteFiles, view, parts),
  };
}
