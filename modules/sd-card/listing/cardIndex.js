import { keyBy, xor } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { ignore } from "../../camera-link/index.js";
import { packFile, toFile, unpackFile } from "../file.js";
import { createJournal } from "../storage/journal.js";
import { doubtBelow, NOTHING_LISTED, withPage } from "./coverage.js";

// Shares the files' journal, so it is never stored ahead of the page that it counts.
const COVERAGE = "coverage";
const OPENING_FILES = 200;

const byNewest = (a, b) => b.id - a.id;
const isFile = (value) => "key" in value;
const codec = {
  pack: (value) => (isFile(value) ? packFile(value) : value),
  unpack: (row) => (Array.isArray(row) ? unpackFile(row) : row),
};

/**
 * What this phone knows of one card: its files, and the coverage of their ids.
 * The newest files are also stored apart, as an opening to show while the rest is read.
 */
export function createCardIndex(files, pathStem, storageId) {
  const journal = createJournal(files, `${pathStem}.jsonl`, codec);
  const opening = createJournal(files, `${pathStem}.opening.jsonl`, codec);
  const { entries } = journal;
  let sorted = null;

  const coverage = () => entries.get(COVERAGE) ?? NOTHING_LISTED;

  // The index can be listed again, so a full phone need not stop anyone browsing.
  function change(changes) {
    if (changes.some(([key]) => key !== COVERAGE)) sorted = null;
    return journal.change(changes).catch(ignore);
  }

  /** The same array until a file comes or goes, so that screens need not regroup. */
  function newestFirst() {
    sorted ??= [...entries.values()].filter(isFile).sort(byNewest);
    return sorted;
  }

  function clear() {
    sorted = null;
    return Promise.all([journal.clear(), opening.clear()]);
  }

  function addPage(bounds, page) {
    const unknown = page.entries
      .map((entry) => toFile(storageId, entry))
      .filter(({ id, key }) => entries.get(id)?.key !== key);

    // Another file under a known id: this is a copy of the card, and any other id may differ too.
    const isCopiedCard = unknown.some(({ id }) => entries.has(id));
    const listed = withPage(coverage(), bounds, page);
    const covered = isCopiedCard
      ? doubtBelow(listed, page.entries.at(-1).id)
      : listed;
    if (unknown.length === 0 && isEqual(covered, coverage())) return;
    change([...unknown.map((file) => [file.id, file]), [COVERAGE, covered]]);
  }

  async function loadOpening() {
    await opening.load();
    return [...opening.entries.values()].sort(byNewest);
  }

  function storeOpening() {
    const wanted = keyBy(
      newestFirst().slice(0, OPENING_FILES),
      ({ key }) => key,
    );
    const changedKeys = xor(Object.keys(wanted), [...opening.entries.keys()]);
    const changes = changedKeys.map((key) => [key, wanted[key] ?? null]);
    opening.change(changes).catch(ignore);
  }

  return {
    storageId,
    loadOpening,
    storeOpening,
    load: journal.load,
    flush: () => Promise.all([journal.flush(), opening.flush()]),
    clear,
    coverage,
    addPage,
    doubtAll: () =>
      change([[COVERAGE, doubtBelow(coverage(), coverage().topId + 1)]]),
    remove: (gone) => change(gone.map(({ id }) => [id, null])),
    count: () => entries.size - Number(entries.has(COVERAGE)),
    newestFirst,
  };
}
