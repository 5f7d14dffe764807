import { uniq } from "es-toolkit/array";
import { failure, inPlainWords } from "../failures.js";
import { inSlices, loadOnce } from "../timing.js";
import { createCopies } from "./copies.js";
import { createLedger } from "./ledger.js";

// A phone's file system answers on the JavaScript thread.
const FILE_CALLS_PER_SLICE = 50;

const forEachOnDisk = (kept, work) =>
  inSlices(kept, (slice) => Promise.all(slice.map(work)), FILE_CALLS_PER_SLICE);

/** Says which files are saved, in the gallery or in app storage, and how sure that is. */
export function createSaved(parts) {
  const { files, gallery } = parts;
  const ledger = createLedger(parts);
  const copies = createCopies(parts, ledger);
  const savedInThisConnection = new Set();
  // Their records stay, since a file that cannot be seen now may be there next time.
  const missingCopies = new WeakSet();

  const load = loadOnce(() => ledger.load().then(copies.tidyUp));

  function wholeCopyOf(file) {
    const copy = ledger.keptCopyOf(file);
    return missingCopies.has(copy) ? undefined : copy;
  }

  function placeOf(file) {
    if (ledger.galleryMarkOf(file)) return "gallery";
    return wholeCopyOf(file) ? "app" : null;
  }

  /** "certain", "older" (the gallery, which we cannot see, had it once) or "unsaved". */
  function trustIn(file) {
    if (savedInThisConnection.has(file.key) || wholeCopyOf(file)) {
      return "certain";
    }
    return ledger.galleryMarkOf(file) ? "older" : "unsaved";
  }

  async function checkCopy(copy) {
    const wasWhole = !missingCopies.has(copy);
    const isWhole = await copies.isWhole(copy);
    if (isWhole) missingCopies.delete(copy);
    else missingCopies.add(copy);
    if (isWhole !== wasWhole) ledger.publish();
  }

  /** Makes `placeOf` and `trustIn` true of these files, by looking at their copies in app storage. */
  async function check(chosen) {
    const storageIds = uniq(chosen.map(({ storageId }) => storageId));
    await Promise.all(storageIds.map(ledger.loadCard));
    const kept = chosen.map(ledger.keptCopyOf).filter(Boolean);
    await forEachOnDisk(kept, checkCopy);
  }

  /** The path of the file's copy in app storage, if that is there and whole. */
  async function findKept(file) {
    await ledger.load();
    const copy = ledger.keptCopyOf(file);
    if (!copy) return null;
    await checkCopy(copy);
    return missingCopies.has(copy) ? null : copies.pathOf(copy);
  }

  async function keep(part, file, camera) {
    const place = await copies.add(part, file, camera);
    if (place === "gallery") savedInThisConnection.add(file.key);
    return place;
  }

  async function moveToGallery(kept, { onProgress } = {}) {
    const isAllowed = await gallery.requestAccess();
    const outcome = { moved: [], failed: [] };

    for (const file of kept) {
      try {
        if (!isAllowed) throw failure("galleryDenied");
        await copies.moveToGallery(file);
        outcome.moved.push(file);
      } catch (error) {
        const { code, message } = inPlainWords(error);
        outcome.failed.push({ file, code, message });
      }
      onProgress?.(outcome.moved.length + outcome.failed.length, kept.length);
    }
    ledger.publish.flush();
    return outcome;
  }

  return {
    store: ledger.store,
    load,
    loadCard: ledger.loadCard,
    countCopies: ledger.countCopies,
    check,
    placeOf,
    trustIn,
    findKept,
    savedAtOf: (file) =>
      wholeCopyOf(file)?.savedAt ?? ledger.galleryMarkOf(file) ?? null,
    uriOf: (copy) => files.uri(copies.pathOf(copy)),

    keep,
    moveToGallery,
    remove: (kept) =>
      forEachOnDisk(kept, copies.remove).finally(ledger.publish.flush),
    dropMarks: ledger.dropMarks,
    dropCard: ledger.dropCard,
    forgetConnection: () => savedInThisConnection.clear(),
  };
}
