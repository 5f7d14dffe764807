import { linkFailure } from "../../camera-link/index.js";

/**
 * Brings an index level with its card: what is new first, then whatever an
 * earlier listing did not reach, and last the files that have been deleted.
 */
export async function catchUp(index, remote, options) {
  const { signal, onPage, onGone, giveWay } = options;
  // The camera's latest word on its `fileCount` and `newestFileId`.
  let { card } = options;

  async function listPage(bounds, priority) {
    const page = await remote.list(bounds, { priority, signal });
    if (page.storageId !== index.storageId) throw linkFailure("wrongCard");
    card = page;
    index.addPage(bounds, page);
    onPage?.({ isNewest: !bounds.beforeId });
  }

  // One known file is listed again, to tell the card from a copy of it.
  function listNewest() {
    const lastKnownId = Math.min(index.coverage().topId, card.newestFileId);
    return listPage({ afterId: Math.max(0, lastKnownId - 1) }, "screen");
  }

  async function listGaps() {
    while (index.coverage().gaps.length > 0) {
      // Older pages can wait: the pictures on screen need every connection.
      await giveWay?.(signal);
      const [gap] = index.coverage().gaps;
      // A concurrent listing of the same index can close the last gap during the wait.
      if (!gap) return;
      await listPage(gap, "bulk");
      if (card.newestFileId > index.coverage().topId) await listNewest();
    }
  }

  async function dropGone() {
    const gone = await remote.findGone(index.newestFirst(), { signal });
    index.remove(gone);
    onGone(gone);
  }

  // A delete by this phone that overtook the last page looks the same, so it asks again.
  async function hasLostFiles() {
    const countBefore = index.count();
    if (countBefore >= card.fileCount) return false;
    await listNewest();
    return Math.max(countBefore, index.count()) < card.fileCount;
  }

  await listNewest();
  await listGaps();
  // Every file on the card is now known, so any beyond its count have gone.
  if (index.count() > card.fileCount) await dropGone();
  if (await hasLostFiles()) {
    index.doubtAll();
    await listGaps();
  }
}
