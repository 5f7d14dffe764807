import { ignore } from "../../camera-link/index.js";
import { packFile, unpackFile } from "../file.js";
import { createJournal } from "../storage/journal.js";
import { loadOnce } from "../timing.js";

const codec = {
  pack: (job) => ({ ...job, file: packFile(job.file) }),
  unpack: (row) => ({ ...row, file: unpackFile(row.file) }),
};

/**
 * The files asked of one camera. A job is `{file, state, earlierSave, message?}`,
 * and its state is "queued", "failed", "cancelled", or where it was saved:
 * "gallery" or "app". Totals are kept as jobs change, and never recounted.
 */
export function createBatch(files, path, cameraId) {
  const journal = createJournal(files, path, codec);
  const jobs = journal.entries;
  const counts = { queued: 0, failed: 0, cancelled: 0, gallery: 0, app: 0 };
  const bytes = { ...counts };
  const queuedByCard = new Map();
  const failed = new Set();

  function queuedOn(storageId) {
    if (!queuedByCard.has(storageId)) queuedByCard.set(storageId, new Set());
    return queuedByCard.get(storageId);
  }

  const groupOf = ({ file, state }) =>
    ({ queued: queuedOn(file.storageId), failed })[state];

  function enter(job) {
    counts[job.state] += 1;
    bytes[job.state] += job.file.sizeBytes;
    groupOf(job)?.add(job);
  }

  function leave(job) {
    counts[job.state] -= 1;
    bytes[job.state] -= job.file.sizeBytes;
    groupOf(job)?.delete(job);
  }

  function put(changed) {
    for (const job of changed) {
      if (jobs.has(job.file.key)) leave(jobs.get(job.file.key));
      enter(job);
    }
    // The ledger, not the queue, is what keeps a file from being lost or saved twice.
    return journal
      .change(changed.map((job) => [job.file.key, job]))
      .catch(ignore);
  }

  const load = loadOnce(async () => {
    await journal.load();
    jobs.forEach(enter);
  });

  function clear() {
    jobs.forEach(leave);
    return journal.clear();
  }

  return {
    cameraId,
    counts,
    bytes,
    failed,
    load,
    put,
    clear,
    queuedOn,
    flush: journal.flush,
    size: () => jobs.size,
    jobFor: (file) => jobs.get(file.key),
    queued: () => [...queuedByCard.values()].flatMap((group) => [...group]),
    mark: (marked, state, message) =>
      put(marked.map((job) => ({ ...job, state, message }))),
  };
}
