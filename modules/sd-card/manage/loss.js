import { mostUnlisted } from "../listing/coverage.js";

/** What deleting `files` would lose or, without them, formatting the card. */
export function createLossCounter(cameraId, { link, slot, indexes, saved }) {
  async function countUnsaved(files) {
    await saved.check(files);
    return files.filter((file) => !saved.placeOf(file)).length;
  }

  // Files that this phone has not listed count as unsaved, so the warning is never too mild.
  async function mostUnsavedOn({ fileCount, newestFileId }, index) {
    const unlisted = Math.max(
      mostUnlisted(index.coverage(), newestFileId),
      fileCount - index.count(),
    );
    const unsaved = await countUnsaved(index.newestFirst());
    return Math.min(unlisted + unsaved, fileCount);
  }

  async function describeWholeCard() {
    await link.refreshStatus();
    const card = slot.requireCard(cameraId);
    const { storageId, fileCount } = card;
    const unsavedCount = await indexes.withLoaded(storageId, (index) =>
      mostUnsavedOn(card, index),
    );
    return { storageId, count: fileCount, unsavedCount };
  }

  return async function describeLoss(files) {
    if (!files) return describeWholeCard();
    return { count: files.length, unsavedCount: await countUnsaved(files) };
  };
}
