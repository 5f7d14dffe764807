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

  // Only the first unsaved file stops it, or a user in front of the lens could never format.
  async function refuseSurprise(agreed) {
    const { storageId, unsavedCount } = await describeLoss();
    const wasHarmless =
      storageId === agreed.storageId && agreed.unsavedCount === 0;
    if (wasHarmless && unsavedCount > 0) throw failure("newCapture");
  }

  /** Takes the loss that the user agreed to, so that a card swapped in since is refused. */
  async function format(agreed) {
    const { storageId } = agreed;
    requireRight(cameraId, "format");
    await refuseSurprise(agreed);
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
