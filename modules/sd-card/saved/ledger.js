import { uniq } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import { createStore } from "zustand/vanilla";
import { createJournal } from "../storage/journal.js";
import { sizeOf } from "../timeline/index.js";
import { loadOnce, paced } from "../timing.js";

/** The record of which files have a checked copy on this phone, where, and since when. */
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

  const load = loadOnce(() => kept.load().then(publish));
  const loadCard = (storageId) =>
    Promise.all([load(), galleryMarksOf(storageId).load()]);
  const loadFor = (chosen) =>
    Promise.all(uniq(chosen.map(({ storageId }) => storageId)).map(loadCard));

  const keptCopyOf = ({ key }) =>
    passing.has(key) ? undefined : kept.entries.get(key);
  const galleryMarkOf = ({ key, storageId }) =>
    galleryMarksOf(storageId).entries.get(key);

  function placeOf(file) {
    if (galleryMarkOf(file)) return "gallery";
    return keptCopyOf(file) ? "app" : null;
  }

  function changeKept(key, copy) {
    isListStale ||= !passing.has(key);
    return kept.set(key, copy).finally(publish);
  }

  async function whilePassing({ key }, work) {
    const wasListed = kept.entries.has(key);
    passing.add(key);
    try {
      return await work();
    } finally {
      passing.delete(key);
      isListStale ||= wasListed || kept.entries.has(key);
      publish();
    }
  }

  async function markInGallery({ key, storageId }) {
    const marks = galleryMarksOf(storageId);
    await marks.load();
    await marks.set(key, new Date().toISOString()).finally(publish);
  }

  return {
    store,
    load,
    loadCard,
    loadFor,
    placeOf,
    keptCopyOf,
    savedAtOf: (file) =>
      keptCopyOf(file)?.savedAt ?? galleryMarkOf(file) ?? null,
    markKept: (copy) => changeKept(copy.key, copy),
    unmarkKept: (copy) => changeKept(copy.key, null),
    markInGallery,
    whilePassing,
    showNow: publish.flush,
  };
}
