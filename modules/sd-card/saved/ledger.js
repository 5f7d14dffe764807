import { memoize } from "es-toolkit/function";
import { createStore } from "zustand/vanilla";
import { byCard } from "../file.js";
import { createJournal } from "../storage/journal.js";
import { sizeOf } from "../timeline/index.js";
import { inSlices, loadOnce, paced } from "../timing.js";

/**
 * The record of this phone's checked copies: those kept in app storage and, for
 * each card, the `savedAt` of each file that the gallery took.
 */
export function createLedger({ files, folders }) {
  const kept = createJournal(files, `${folders.documents}/kept.jsonl`);
  const galleryMarksOf = memoize((storageId) =>
    createJournal(files, `${folders.documents}/marks/${storageId}.jsonl`),
  );
  // Files that pass through app storage on their way to the gallery are not shown there.
  const passing = new Set();
  const store = createStore(() => ({ revision: 0, kept: [], keptBytes: 0 }));
  let isListStale = true;

  function keptList() {
    const list = [...kept.entries.values()]
      .filter(({ key }) => !passing.has(key))
      .reverse();
    return { kept: list, keptBytes: sizeOf(list) };
  }

  const publish = paced(() => {
    const list = isListStale && keptList();
    isListStale = false;
    store.setState({ ...list, revision: store.getState().revision + 1 });
  });

  const load = loadOnce(async () => {
    await kept.load();
    isListStale = true;
    publish();
  });

  function changeKept(key, copy) {
    isListStale ||= !passing.has(key);
    return kept.set(key, copy).finally(publish);
  }

  async function whilePassing({ key }, work) {
    if (!kept.entries.has(key)) passing.add(key);
    try {
      return await work();
    } finally {
      passing.delete(key);
      isListStale ||= kept.entries.has(key);
      publish();
    }
  }

  async function changeMarks(storageId, change) {
    const marks = galleryMarksOf(storageId);
    await marks.load();
    await change(marks).finally(publish);
  }

  function dropMarksOnCard(gone) {
    const keys = gone.map(({ key }) => key);
    return changeMarks(gone[0].storageId, (marks) =>
      inSlices(keys, marks.remove),
    );
  }

  /** Marks leave with their files, so that a card costs no more to open after years of saves. */
  const dropMarks = (gone) =>
    Promise.allSettled(byCard(gone).map(dropMarksOnCard));

  const loadCard = (storageId) =>
    Promise.all([load(), galleryMarksOf(storageId).load()]);

  /** Counts the files saved from card `storageId`, whether or not they are still on it. */
  async function countCopies(storageId) {
    await loadCard(storageId);
    const marks = galleryMarksOf(storageId).entries;
    const appOnlyCopies = [...kept.entries.values()].filter(
      (copy) => copy.storageId === storageId && !marks.has(copy.key),
    );
    return marks.size + appOnlyCopies.length;
  }

  return {
    store,
    publish,
    load,
    loadCard,
    countCopies,
    whilePassing,

    keptCopies: () => [...kept.entries.values()],
    keptCopyOf: ({ key }) =>
      passing.has(key) ? undefined : kept.entries.get(key),
    markKept: (copy) => changeKept(copy.key, copy),
    unmarkKept: (copy) => changeKept(copy.key, null),

    galleryMarkOf: ({ key, storageId }) =>
      galleryMarksOf(storageId).entries.get(key),
    markInGallery: ({ key, storageId, savedAt }) =>
      changeMarks(storageId, (marks) => marks.set(key, savedAt)),
    dropMarks,
    dropCard: (storageId) => changeMarks(storageId, (marks) => marks.clear()),
  };
}
