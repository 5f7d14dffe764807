import { ignore, linkFailure } from "../../camera-link/index.js";
import { can } from "../../rules/index.js";
import { failure } from "../failures.js";
import { deleteFromCard, failedFor } from "./deleteFiles.js";

/** Everything that takes files off one camera's card. */
export function createManager(cameraId, view, parts) {
  const { link, slot, indexes, summaries, saved, downloads, cameraOf } = parts;

  function requireRight(action) {
    if (!can(cameraOf(cameraId)?.role, action)) throw linkFailure("roleTooLow");
  }

  async function forget(deleted) {
    downloads.withdrawFiles(deleted);
    const ids = deleted.map(({ id }) => id);
    await indexes
      .withLoaded(deleted[0].storageId, (index) => index.remove(ids))
      .catch(ignore);
  }

  async function deleteFiles(files, { onProgress } = {}) {
    requireRight("deleteFiles");
    const outcome = await deleteFromCard(slot.overWifi(cameraId), files, {
      onDeleted: forget,
      onProgress,
    });
    await link.refreshStatus().catch(ignore);
    view.showIndex();
    return outcome;
  }

  async function sortByTrust(files) {
    await saved.loadFor(files);
    const groups = { certain: [], older: [], unsaved: [] };
    for (const file of files) groups[await saved.trustIn(file)].push(file);
    return groups;
  }

  /** Checks the copies again, since the user may have deleted one since the plan. */
  async function freeUp(files, options) {
    const { certain, older, unsaved } = await sortByTrust(files);
    const { deleted, failed } = await deleteFiles(
      [...certain, ...older],
      options,
    );
    return {
      deleted,
      failed: [...failed, ...failedFor(unsaved, failure("noCopy"))],
    };
  }

  async function countUnsaved(files) {
    await saved.loadFor(files);
    return files.filter((file) => !saved.placeOf(file)).length;
  }

  // Files that this phone has not listed count as unsaved, so the warning is never too mild.
  async function describeWholeCard() {
    await link.refreshStatus().catch(ignore);
    const { storageId, fileCount, newestFileId } = slot.requireCard(cameraId);
    const mostUnsaved = await indexes.withLoaded(
      storageId,
      async (index) =>
        index.mostUnlisted(newestFileId) +
        (await countUnsaved(index.newestFirst())),
    );
    return {
      storageId,
      count: fileCount,
      unsavedCount: Math.min(fileCount, mostUnsaved),
    };
  }

  /** What deleting `files` would lose or, without them, formatting. */
  async function describeLoss(files) {
    if (!files) return describeWholeCard();
    return { count: files.length, unsavedCount: await countUnsaved(files) };
  }

  /** Takes the loss that the user agreed to, so that a card swapped in since is refused. */
  async function format({ storageId }) {
    requireRight("format");
    slot.requireCard(cameraId);
    await link.camera().files.format(storageId);
    downloads.withdrawCard(storageId);
    await link.refreshStatus().catch(ignore);
    await summaries.forgetCard(cameraId, storageId).catch(ignore);
  }

  return {
    deleteFiles,
    freeUp,
    describeLoss,
    format,
    planFreeUp: () => sortByTrust(view.store.getState().files),
  };
}
