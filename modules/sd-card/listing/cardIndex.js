import { xor } from "es-toolkit/array";
import { ignore } from "../../camera-link/index.js";
import { packFile, toFile, unpackFile } from "../file.js";
import { createJournal } from "../storage/journal.js";

// Shares the files' journal, so it is never stored ahead of the page that it counts.
const COVERAGE = "coverage";
const NOTHING_LISTED = { topId: 0, gaps: [] };
const OPENING_FILES = 200;

const byNewest = (a, b) => b.id - a.id;
const isFile = (value) => "key" in value;
const codec = {
  pack: (value) => (isFile(value) ? packFile(value) : value),
  unpack: (row) => (Array.isArray(row) ? unpackFile(row) : row),
};

/**
 * What this phone knows of one card: every file up to `topId`, but for the
 * `gaps` (each `{afterId, beforeId}`, newest first) that no page has covered yet.
 * The newest files are also stored apart, as an opening to show while the rest is read.
 */
export function createCardIndex(files, pathStem, storageId) {
  const journal = createJournal(files, `${pathStem}.jsonl`, codec);
  const opening = createJournal(files, `${pathStem}.opening.jsonl`, codec);
  const { entries } = journal;

  const coverage = () => entries.get(COVERAGE) ?? NOTHING_LISTED;

  function coverageAfter({ afterId }, page) {
    const { topId, gaps } = coverage();
    const otherGaps = gaps.filter((gap) => gap.afterId !== afterId);
    const rest = { afterId, beforeId: page.entries.at(-1)?.id };
    const isLastPage = page.entries.length >= page.matching;
    return {
      topId: Math.max(topId, page.entries[0]?.id ?? 0),
      gaps: isLastPage ? otherGaps : [rest, ...otherGaps],
    };
  }

  // The index can be listed again, so a full phone need not stop anyone browsing.
  function addPage(bounds, page) {
    if (page.entries.length === 0 && !bounds.beforeId) return;
    const listed = page.entries.map((entry) => [
      entry.id,
      toFile(storageId, entry),
    ]);
    journal
      .change([...listed, [COVERAGE, coverageAfter(bounds, page)]])
      .catch(ignore);
  }

  /** The most files that the card can hold beyond those known. */
  function mostUnlisted(newestFileId) {
    const { topId, gaps } = coverage();
    return gaps.reduce(
      (sum, { afterId, beforeId }) => sum + beforeId - afterId - 1,
      Math.max(0, newestFileId - topId),
    );
  }

  async function loadOpening() {
    await opening.load();
    return [...opening.entries.values()].sort(byNewest);
  }

  function setOpening(newestFirst) {
    const wanted = newestFirst.slice(0, OPENING_FILES).map(({ id }) => id);
    const changedIds = xor(wanted, [...opening.entries.keys()]);
    const toChange = (id) => [
      id,
      opening.entries.has(id) ? null : entries.get(id),
    ];
    opening.change(changedIds.map(toChange)).catch(ignore);
  }

  return {
    storageId,
    loadOpening,
    setOpening,
    load: journal.load,
    flush: () => Promise.all([journal.flush(), opening.flush()]),
    clear: () => Promise.all([journal.clear(), opening.clear()]),
    coverage,
    addPage,
    mostUnlisted,
    remove: (ids) => journal.remove(ids).catch(ignore),
    count: () => entries.size - Number(entries.has(COVERAGE)),
    newestFirst: () => [...entries.values()].filter(isFile).sort(byNewest),
  };
}
