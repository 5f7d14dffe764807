import { ignore, isLinkFault } from "../../camera-link/index.js";
import { failure, inPlainWords } from "../failures.js";
import { requireRoom } from "../storage/room.js";
import { createFetcher } from "../transfer/fetcher.js";

/** Takes one job from the card to the gallery or app storage, and resolves with which. */
export function createFileSaver(parts) {
  const { files, link, slot, saved, caches, indexes } = parts;
  const fetchInto = createFetcher(parts, "bulk");

  // A picture that was opened in full has been fetched and checked already.
  async function copyFromCache(part, file) {
    const cached = await caches.originals.find(file.key);
    if (!cached) return false;
    await files.copy(cached.path, part.path);
    await part.checkSize();
    return true;
  }

  async function save(task) {
    const { job, part, camera } = task;
    const { file, earlierSave } = job;
    const remote = slot.overWifi(slot.current().cameraId);
    await saved.check([file]);

    // The app was killed after saving this file and before ticking it off.
    const savedAt = saved.savedAtOf(file);
    if (savedAt && savedAt !== earlierSave) return saved.placeOf(file);

    const isCopied = await copyFromCache(part, file).catch(ignore);
    if (!isCopied) await fetchInto(part, file, { ...task, remote });
    return saved.keep(part, file, camera);
  }

  /** A full phone or a swapped card can look like any other fault, and is not the file's. */
  async function explain(error, { job, bytes, signal }) {
    if (signal.aborted) throw error;
    await requireRoom(files, job.file.sizeBytes - bytes);
    await link.refreshStatus().catch(ignore);
    if (error.code === "fileNotFound") await indexes.doubt(job.file.storageId);
    throw isLinkFault(error) ? failure("unreadable") : inPlainWords(error);
  }

  return (task) => save(task).catch((error) => explain(error, task));
}
