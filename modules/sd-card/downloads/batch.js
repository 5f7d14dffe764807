import { ignore } from "../../camera-link/index.js";
import { packFile, unpackFile } from "../file.js";
import { createJournal } from "../storage/journal.js";
import { inSlices, loadOnce } from "../timing.js";

const NO_JOBS = { queued: 0, failed: 0, cancelled: 0, gallery: 0, app: 0 };

const codec = {
  pack: (job) => ({ ...job, file: packFile(job.file) }),
  unpack: (row) => ({ ...row, file: unpackFile(row.file) }),
};

export const isUnfinished = (job) =>
  job?.state === "queued" || job?.state === "failed";

/**
 * The files asked of one camera. A job is `{file, state, earlierSave, message?}`,
 * and its state is "queued", "failed", "cancelled", or where it was saved:
 * "gallery" or "app". Totals are kept as jobs change, and never recounted.
 */
export function createBatch(files, path, cameraId) {
  const journal = createJournal(files, path, codec);
  const jobs = journal.entries;
  const counts = { ...NO_JOBS };
  const bytes = { ...NO_JOBS };
  const queuedByCard = new Map();
  const failed = new Set();

  const jobFor = (file) => jobs.get(file.key);

  function queuedOn(storageId) {
    if (!queuedByCard.has(storageId)) queuedByCard.set(storageId, new Set());
    return queuedByCard.get(storageId);
  }

  function enter(job) {
    counts[job.state] += 1;
    bytes[job.state] += job.file.sizeBytes;
    if (job.state === "queued") queuedOn(job.file.storageId).add(job);
    if (job.state === "failed") failed.add(job);
  }

  function leave(job) {
    counts[job.state] -= 1;
    bytes[job.state] -= job.file.sizeBytes;
    queuedOn(job.file.storageId).delete(job);
    failed.delete(job);
  }

  function put(changed) {
    for (const job of changed) {
      if (jobFor(job.file)) leave(jobFor(job.file));
      enter(job);
    }
    // The ledger, not the queue, is what keeps a file from being lost or saved twice.
    return journal
      .change(changed.map((job) => [job.file.key, job]))
      .catch(ignore);
  }

  /** Leaves out any job that changes before its slice has its turn. */
  function markAll(marked, state) {
    const isUnchanged = (job) => jobFor(job.file) === job;
    const toState = ({ file, earlierSave }) => ({ file, earlierSave, state });
    return inSlices(marked, (slice) =>
      put(slice.filter(isUnchanged).map(toState)),
    );
  }

  const load = loadOnce(async () => {
    await journal.load();
    await inSlices([...jobs.values()], (slice) => slice.forEach(enter));
  });

  function clear() {
    Object.assign(counts, NO_JOBS);
    Object.assign(bytes, NO_JOBS);
    queuedByCard.clear();
    failed.clear();
    return journal.clear();
  }

  return {
    cameraId,
    counts,
    bytes,
    failed,
    jobFor,
    queuedOn,
    queued: () => [...queuedByCard.values()].flatMap((group) => [...group]),
    size: () => jobs.size,

    load,
    put,
    mark: (job, state, message) => put([{ ...job, state, message }]),
    markAll,
    clear,
    flush: journal.flush,
  };
}
