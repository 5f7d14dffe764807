import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { ignore } from "../../camera-link/index.js";
import { failure } from "../failures.js";
import { inSlices, paced } from "../timing.js";
import { createSpeedometer } from "../transfer/speedometer.js";
import { isUnfinished } from "./batch.js";
import { createBatches } from "./batches.js";
import { describeBatch } from "./describeBatch.js";
import { createLifeline } from "./lifeline.js";
import { createPlanner } from "./planner.js";
import { createRunner } from "./runner.js";

/** The queue of files to save. It outlives the link and the app. */
export function createDownloads(parts) {
  const { files, gallery, link, saved, summaries, cameraNameOf } = parts;
  const store = createStore(() => ({ batches: [] }));
  const speedometer = createSpeedometer();
  const batches = createBatches(parts);
  const plan = createPlanner({ ...parts, speedometer }, batches);
  const lifeline = createLifeline(link);
  const inOrder = pLimit(1);

  const describe = (batch) =>
    describeBatch(batch, {
      ...batches.headingOf(batch.cameraId),
      isSaving: runner.isSaving(batch),
      storageId: summaries.cardIn(batch.cameraId),
      tasks: runner.tasksOf(batch),
      speed: speedometer.measured(),
    });

  const publish = paced(() => {
    const filled = batches.all().filter((batch) => batch.size() > 0);
    store.setState({ batches: filled.map(describe) });
  });

  const runner = createRunner({ ...parts, speedometer }, batches, {
    onChange: adjust,
    onProgress: publish,
    onAdvance: lifeline.noteProgress,
  });

  const wantsLink = ({ cameraId, counts }) =>
    counts.queued > 0 && !batches.headingOf(cameraId).pausedBy;

  function adjust() {
    runner.adjust();
    const isSaving = batches.all().some(runner.isSaving);
    lifeline.update({ isSaving, isWanted: batches.all().some(wantsLink) });
    publish();
    if (!isSaving) publish.flush();
  }

  function adjustAndShow() {
    adjust();
    publish.flush();
  }

  /** Takes in a change of link or card. A queue that could not be read is tried again. */
  async function update() {
    if (!batches.isLoaded()) {
      await Promise.allSettled([batches.load(), summaries.load()]);
    }
    adjustAndShow();
  }

  function stateOf(file) {
    if (batches.has(file, "queued")) {
      return runner.taskFor(file) ? "saving" : "queued";
    }
    return batches.has(file, "failed") ? "failed" : null;
  }

  async function add(cameraId, chosen, { again = false } = {}) {
    const { files: wanted, fits } = await plan(cameraId, chosen, { again });
    if (wanted.length === 0) return 0;
    if (!fits) throw failure("phoneFull");

    // Whatever the answer, the files are saved: if not in the gallery, then in the app.
    await gallery.requestAccess().catch(ignore);
    const batch = await batches.open(cameraId, cameraNameOf(cameraId));
    const toJob = (file) => ({
      file,
      state: "queued",
      earlierSave: again ? saved.savedAtOf(file) : null,
    });
    await inSlices(wanted, (slice) => batch.put(slice.map(toJob)).then(adjust));
    publish.flush();
    return wanted.length;
  }

  function setPaused(cameraId, pausedBy) {
    batches.setPaused(cameraId, pausedBy);
    adjustAndShow();
  }

  // The first slice is marked at once, so a short batch never shows its old state.
  async function markAll(batch, jobs, state) {
    const marking = batch.markAll(jobs, state);
    adjustAndShow();
    await marking;
    adjustAndShow();
  }

  function retryFailed(cameraId) {
    const batch = batches.of(cameraId);
    batches.setPaused(cameraId, null);
    return markAll(batch, [...batch.failed], "queued");
  }

  // From the back, or the runner would begin each slice's files only to have them called off.
  const cancelJobs = (batch, jobs) =>
    markAll(batch, jobs.filter(isUnfinished).reverse(), "cancelled");

  async function cancel(cameraId) {
    const batch = batches.of(cameraId);
    await cancelJobs(batch, batch.queued());
    await runner.settled();
    await files.removeFolder(batches.partsFolderOf(cameraId)).catch(ignore);
  }

  async function removeBatch(cameraId) {
    await batches.load();
    await cancel(cameraId);
    await batches.remove(cameraId);
    adjustAndShow();
  }

  // Queued jobs mean that an earlier `add` replaced the finished batch.
  async function dismissBatch(cameraId) {
    if (batches.of(cameraId).counts.queued === 0) await removeBatch(cameraId);
  }

  /** Sets the jobs of `copies`, which have left app storage, to `state`. */
  async function setAppStorageJobsState(copies, state) {
    for (const batch of batches.all()) {
      const jobs = copies
        .map(batch.jobFor)
        .filter((job) => job?.state === "app");
      await markAll(batch, jobs, state);
    }
  }

  /** Cancels the jobs that `pick(batch)` names, whose files have left the card. */
  const withdraw = (pick) =>
    Promise.all(batches.all().map((batch) => cancelJobs(batch, pick(batch))));

  async function stop() {
    const stopped = runner.stop();
    lifeline.update({ isSaving: false, isWanted: false });
    await stopped;
    await batches.flush();
  }

  return {
    store,
    update,
    start: runner.start,
    stop,
    plan,
    stateOf,
    retryFailed,
    add: (...args) => inOrder(add, ...args),
    cancel: (cameraId) => inOrder(cancel, cameraId),
    dismiss: (cameraId) => inOrder(dismissBatch, cameraId),
    removeBatch: (cameraId) => inOrder(removeBatch, cameraId),
    setAppStorageJobsState,
    pause: (cameraId) => setPaused(cameraId, "user"),
    resume: (cameraId) => setPaused(cameraId, null),
    progressOf: (file) =>
      (runner.taskFor(file)?.bytes ?? 0) / (file.sizeBytes || 1),
    withdrawFiles: (gone) => withdraw((batch) => gone.map(batch.jobFor)),
    withdrawCard: (storageId) =>
      withdraw((batch) =>
        [...batch.queued(), ...batch.failed].filter(
          ({ file }) => file.storageId === storageId,
        ),
      ),
  };
}
