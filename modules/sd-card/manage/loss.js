import { ignore } from "../../camera-link/index.js";
import { catchUp } from "../listing/catchUp.js";

/**
 * What deleting `files` would lose or, without them, formatting the card.
 * With `isLowerBound`, more than `unsavedCount` files may be unsaved.
 */
export function createLossCounter(cameraId, { link, slot, indexes, saved }) {
  async function countLoss(files) {
    await saved.check(files);
    const unsaved = files.filter((file) => !saved.placeOf(file));
    return { count: files.length, unsavedCount: unsaved.length };
  }

  // A copied or edited card can report the same status as the indexed one, so every page is read.
  async function listEveryFile(index, card, signal) {
    const remote = slot.overWifi(cameraId);
    index.doubtAll();
    await catchUp(index, remote, { card, signal, onGone: saved.dropMarks });
    return index.newestFirst();
  }

  async function countCardLoss(card, signal) {
    const { storageId, fileCount } = card;
    const maxSaved = Math.min(fileCount, await saved.countCopies(storageId));
    const minLoss = { count: fileCount, unsavedCount: fileCount - maxSaved };
    if (maxSaved === 0) return minLoss;

    // A card that cannot be listed, without WiFi or because it is corrupt, can still be formatted.
    const files = await indexes
      .withLoaded(storageId, (index) => listEveryFile(index, card, signal))
      .catch(ignore);
    return files ? countLoss(files) : { ...minLoss, isLowerBound: true };
  }

  return async function describeLoss(files, signal) {
    if (files) return countLoss(files);
    await link.refreshStatus();
    const card = slot.requireCard(cameraId);
    const { storageId, newestFileId } = card;
    return { storageId, newestFileId, ...(await countCardLoss(card, signal)) };
  };
}
