import { memoize } from "es-toolkit/function";
import { ignore } from "../../camera-link/index.js";
import { createJournal } from "../storage/journal.js";
import { loadOnce } from "../timing.js";
import { createBatch } from "./batch.js";

/** The stored queue: a batch for each camera, with its `{cameraName, pausedBy}`. */
export function createBatches({ files, folders }) {
  const folder = `${folders.documents}/queue`;
  const headings = createJournal(files, `${folder}/batches.jsonl`);
  let isLoaded = false;

  const partsFolderOf = (cameraId) => `${folder}/${cameraId}/parts`;
  const of = memoize((cameraId) =>
    createBatch(files, `${folder}/${cameraId}/jobs.jsonl`, cameraId),
  );
  const listed = () =>
    [...headings.entries.keys()].map((cameraId) => of(cameraId));
  // A batch that is half read holds jobs that later lines have finished.
  const all = () => (isLoaded ? listed() : []);
  const headingOf = (cameraId) => headings.entries.get(cameraId);

  const load = loadOnce(async () => {
    await headings.load();
    await Promise.all(listed().map((batch) => batch.load()));
    isLoaded = true;
  });

  const setHeading = (cameraId, fields) =>
    headings.set(cameraId, { ...headingOf(cameraId), ...fields }).catch(ignore);

  const empty = (cameraId) =>
    Promise.all([
      of(cameraId).clear(),
      files.removeFolder(partsFolderOf(cameraId)),
    ]);

  return {
    load,
    of,
    all,
    headingOf,
    partsFolderOf,
    isLoaded: () => isLoaded,
    has: (file, state) =>
      all().some((batch) => batch.jobFor(file)?.state === state),

    /** Files join a batch that is under way. A finished one makes way for them. */
    async open(cameraId, cameraName) {
      if (of(cameraId).counts.queued === 0) await empty(cameraId);
      await setHeading(cameraId, { cameraName, pausedBy: null });
      return of(cameraId);
    },

    /** `pausedBy` is "user", "phoneFull", or null to carry on. */
    setPaused(cameraId, pausedBy) {
      if (headingOf(cameraId)) setHeading(cameraId, { pausedBy });
    },

    remove: (cameraId) =>
      Promise.all([headings.remove([cameraId]), empty(cameraId)]).catch(ignore),

    flush: () => Promise.all([headings, ...all()].map(({ flush }) => flush())),
  };
}
