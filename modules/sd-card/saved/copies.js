import { withDeadline } from "../../transport/index.js";
import { failure } from "../failures.js";
import { nameOnPhone } from "../file.js";
import { createTurns } from "../timing.js";

// Long enough to copy a video of several gigabytes.
const GALLERY_LIMIT_MS = 5 * 60_000;

/**
 * Puts copies in app storage, and passes them on to the gallery. The app cannot
 * see in there, so a copy is stored as `mayBeInGallery` before it is offered.
 */
export function createCopies({ files, folders, gallery }, ledger) {
  const inTurn = createTurns();

  const pathOf = (copy) => `${folders.documents}/kept/${copy.savedName}`;

  const isWhole = async (copy) =>
    (await files.size(pathOf(copy))) === copy.sizeBytes;

  const setMayBeInGallery = (copy, mayBeInGallery) =>
    ledger.markKept({ ...copy, mayBeInGallery });

  // The file goes first, because that is how a full phone gets room to write the record.
  async function remove(copy) {
    await files.remove(pathOf(copy));
    await ledger.unmarkKept(copy);
  }

  async function handToGallery(copy) {
    try {
      await withDeadline(GALLERY_LIMIT_MS, () => gallery.save(pathOf(copy)));
    } catch (cause) {
      if (cause.code !== "timeout") await setMayBeInGallery(copy, false);
      throw failure("galleryRefused", { cause });
    }
    await ledger.markInGallery(copy);
    await remove(copy);
  }

  /** Takes a checked download, and resolves with where it went. */
  async function add(part, file, { cameraId, cameraName }) {
    const earlier = ledger.keptCopyOf(file);
    const copy = {
      ...file,
      cameraId,
      cameraName,
      savedName: earlier?.savedName ?? nameOnPhone(cameraName, file),
      savedAt: new Date().toISOString(),
    };

    await part.moveTo(pathOf(copy));
    try {
      await setMayBeInGallery(copy, true);
    } catch (error) {
      // A copy that the next launch would not find is no copy.
      if (!earlier) {
        await Promise.allSettled([
          ledger.unmarkKept(copy),
          files.remove(pathOf(copy)),
        ]);
      }
      throw error;
    }
    return handToGallery(copy).then(
      () => "gallery",
      () => "app",
    );
  }

  async function moveToGallery(copy) {
    if (!(await isWhole(copy))) throw failure("copyLost");
    if (copy.mayBeInGallery) {
      await setMayBeInGallery(copy, false);
      throw failure("mayBeInGallery");
    }
    await setMayBeInGallery(copy, true);
    await handToGallery(copy);
  }

  async function removeIfHandedOver(copy) {
    await ledger.loadCard(copy.storageId);
    if (ledger.galleryMarkOf(copy) === copy.savedAt) await remove(copy);
  }

  const ifStillKept = (work) => (file) =>
    inTurn(file.key, () => {
      const copy = ledger.keptCopyOf(file);
      return copy && work(copy);
    });

  /** Finishes the hand-overs that a kill cut short after they had been recorded. */
  function tidyUp() {
    const offered = ledger.keptCopies().filter((copy) => copy.mayBeInGallery);
    return Promise.all(offered.map(ifStillKept(removeIfHandedOver)));
  }

  return {
    pathOf,
    isWhole,
    tidyUp,
    add: (part, file, camera) =>
      inTurn(file.key, () =>
        ledger.whilePassing(file, () => add(part, file, camera)),
      ),
    moveToGallery: ifStillKept(moveToGallery),
    remove: ifStillKept(remove),
  };
}
