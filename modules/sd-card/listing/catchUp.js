import { linkFailure } from "../../camera-link/index.js";

/**
 * Brings an index level with its card: what is new first, then whatever an
 * earlier listing did not reach, and last the files that have been deleted.
 */
export async function catchUp(index, remote, { signal, onPage, giveWay }) {
  async function listPage(bounds, priority) {
    const page = await remote.list(bounds, { priority, signal });
    if (page.storageId !== index.storageId) throw linkFailure("wrongCard");
    index.addPage(bounds, page);
    onPage({ isNewest: !bounds.beforeId });
    return page;
  }

  const listNewest = () =>
    listPage({ afterId: index.coverage().topId }, "screen");

  let page = await listNewest();
  while (index.coverage().gaps.length > 0) {
    // Older pages can wait: the pictures on screen need every connection.
    await giveWay(signal);
    page = await listPage(index.coverage().gaps[0], "bulk");
    if (page.newestFileId > index.coverage().topId) page = await listNewest();
  }

  // Every file on the card is now known, so any beyond its count have gone.
  if (index.count() > page.fileCount) {
    const ids = index.newestFirst().map(({ id }) => id);
    index.remove(await remote.findGone(index.storageId, ids, { signal }));
  }
}
