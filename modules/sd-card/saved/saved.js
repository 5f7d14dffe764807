import { ignore } from "../../camera-link/index.js";
import { failure, inPlainWords } from "../failures.js";
import { nameOnPhone } from "../file.js";
import { createTurns } from "../timing.js";
import { createLedger } from "./ledger.js";

/** The phone's copies: in the gallery or, where that will not have them, in app storage. */
export function createSaved({ files, folders, gallery }) {
  const ledger = createLedger({ files, folders });
  const inTurn = createTurns();
  const savedInThisConnection = new Set();

  const pathOf = (copy) => `${folders.documents}/kept/${copy.savedName}`;

  // A mark must never outlive its file, so it goes first.
  async function removeCopy(copy) {
    await ledger.unmarkKept(copy);
    await files.remove(pathOf(copy));
  }

  async function handToGallery(copy) {
    try {
      await gallery.save(pathOf(copy));
    } catch (cause) {
      throw failure("galleryRefused", { cause });
    }
    await ledger.markInGallery(copy);
    await removeCopy(copy);
  }

  async function keepInApp(part, copy, earlierCopy) {
    await part.moveTo(pathOf(copy));
    try {
      await ledger.markKept(copy);
    } catch (error) {
      // A copy that the next launch would not find is no copy.
      if (!earlierCopy) {
        ledger.unmarkKept(copy).catch(ignore);
        await files.remove(pathOf(copy));
      }
      throw error;
    }
  }

  /**
   * Takes a checked download and resolves with where it went. It is recorded in
   * app storage before the gallery sees it, so a kill neither loses nor doubles it.
   */
  async function keep(part, file, { cameraId, cameraName }) {
    const earlierCopy = ledger.keptCopyOf(file);
    const copy = {
      ...file,
      cameraId,
      cameraName,
      savedName: earlierCopy?.savedName ?? nameOnPhone(cameraName, file),
      savedAt: new Date().toISOString(),
    };

    return ledger.whilePassing(file, async () => {
      await keepInApp(part, copy, earlierCopy);
      try {
        await handToGallery(copy);
      } catch {
        return "app";
      }
      savedInThisConnection.add(file.key);
      return "gallery";
    });
  }

  /** The path of the file's copy in app storage, if that is there and whole. */
  async function findKept(file) {
    await ledger.load();
    const copy = ledger.keptCopyOf(file);
    const isWhole = copy && (await files.size(pathOf(copy))) === file.sizeBytes;
    return isWhole ? pathOf(copy) : null;
  }

  /** "certain", "older" (the gallery, which we cannot see, had it once) or "unsaved". */
  async function trustIn(file) {
    if (savedInThisConnection.has(file.key)) return "certain";
    if (await findKept(file)) return "certain";
    return ledger.placeOf(file) === "gallery" ? "older" : "unsaved";
  }

  const ifStillKept = (copy, work) =>
    inTurn(copy.key, () => ledger.keptCopyOf(copy) && work(copy));

  async function moveToGallery(copies, { onProgress } = {}) {
    const isAllowed = await gallery.requestAccess();
    const outcome = { moved: [], failed: [] };

    for (const copy of copies) {
      try {
        if (!isAllowed) throw failure("galleryDenied");
        await ifStillKept(copy, handToGallery);
        outcome.moved.push(copy);
      } catch (error) {
        const { code, message } = inPlainWords(error);
        outcome.failed.push({ file: copy, code, message });
      }
      onProgress?.(outcome.moved.length + outcome.failed.length, copies.length);
    }
    ledger.showNow();
    return outcome;
  }

  // Deleting is how a full phone gets room, so it goes ahead even if the record cannot be written yet.
  async function discard(copy) {
    try {
      await removeCopy(copy);
    } catch {
      await files.remove(pathOf(copy));
      await ledger.unmarkKept(copy);
    }
  }

  async function remove(copies) {
    for (const copy of copies) await ifStillKept(copy, discard);
    ledger.showNow();
  }

  return {
    store: ledger.store,
    load: ledger.load,
    loadCard: ledger.loadCard,
    loadFor: ledger.loadFor,
    placeOf: ledger.placeOf,
    savedAtOf: ledger.savedAtOf,
    keep: (part, file, camera) =>
      inTurn(file.key, () => keep(part, file, camera)),
    findKept,
    trustIn,
    moveToGallery,
    remove,
    uriOf: (copy) => files.uri(pathOf(copy)),
    endConnection: () => savedInThisConnection.clear(),
  };
}
