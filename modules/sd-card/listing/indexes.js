import { ignore } from "../../camera-link/index.js";
import { createCardIndex } from "./cardIndex.js";

/** Hands out each card's index. Only those in use, and the last one used, stay in memory. */
export function createIndexes({ files, folders }) {
  const held = new Map();

  const pathOf = (storageId) => `${folders.documents}/indexes/${storageId}`;

  function unloadIdle() {
    for (const [storageId, { users }] of held) {
      if (users === 0) held.delete(storageId);
    }
  }

  function hold(storageId) {
    if (!held.has(storageId)) {
      unloadIdle();
      const index = createCardIndex(files, pathOf(storageId), storageId);
      held.set(storageId, { index, users: 0 });
    }
    const entry = held.get(storageId);
    entry.users += 1;
    const release = () => {
      entry.users -= 1;
    };
    return { index: entry.index, release };
  }

  async function borrow(storageId, work) {
    const { index, release } = hold(storageId);
    try {
      return await work(index);
    } finally {
      release();
    }
  }

  const withLoaded = (storageId, work) =>
    borrow(storageId, (index) => index.load().then(() => work(index)));

  return {
    hold,
    borrow,
    withLoaded,
    /** Has the next listing go over the whole card again. */
    doubt: (storageId) =>
      withLoaded(storageId, (index) => index.doubtAll()).catch(ignore),
    erase: (storageId) => borrow(storageId, (index) => index.clear()),
    flush: () =>
      Promise.all([...held.values()].map(({ index }) => index.flush())),
  };
}
