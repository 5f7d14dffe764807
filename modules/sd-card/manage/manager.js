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

  /** Takes the loss that the user agreed to, so that a card swapped in since is refused. */
  async function format(agreed) {
    const { storageId } = agreed;
    requireRight(cameraId, "format");
    // Checked only if no loss was agreed to, or a user in front of the lens could never format.
    if (agreed.unsavedCount === 0 && !agreed.isLowerBound) {
      await requireNoCaptureSince(agreed);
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
