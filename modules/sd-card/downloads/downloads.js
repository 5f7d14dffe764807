import { maxBy, uniqBy } from "es-toolkit/array";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { ignore } from "../../camera-link/index.js";
import { failure } from "../failures.js";
import { fitsIn } from "../storage/room.js";
import { sizeOf } from "../timeline/index.js";
import { paced } from "../timing.js";
import { createSpeedometer } from "../transfer/speedometer.js";
import { createBatches } from "./batches.js";
import { describeBatch } from "./describeBatch.js";
import { createLifeline } from "./lifeline.js";
import { createRunner } from "./runner.js";

const isUnfinished = (job) =>
  job?.state === "queued" || job?.state === "failed";

/** The queue of files to save. It outlives the link and the app. */
export function createDownloads(parts) {
  const { files, gallery, link, slot, saved, cameraNameOf } = parts;
  const store = createStore(() => ({ batches: [] }));
  const speedometer = createSpeedometer();
  const batches = createBatches(parts);
  const lifeline = createLifeline(link);
  const inOrder = pLimit(1);

  const describe = (batch) =>
    describeBatch(batch, {
      ...batches.headingOf(batch.cameraId),
      isSaving: runner.isSaving(batch),
      hasWifi: slot.of(batch.cameraId)?.hasWifi,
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

  function update() {
    adjust();
    publish.flush();
  }

  function stateOf(file) {
    const states = batches.all().map((batch) => batch.jobFor(file)?.state);
    if (states.includes("queued")) {
      return runner.taskFor(file) ? "saving" : "queued";
    }
    return states.includes("failed") ? "failed" : null;
  }

  async function plan(cameraId, chosen, { again = false } = {}) {
    await Promise.all([batches.load(), saved.loadFor(chosen)]);
    const freeBytes = await files.freeBytes();

    const isQueued = (file) => ["queued", "saving"].includes(stateOf(file));
    const wanted = uniqBy(chosen, ({ key }) => key).filter(
      (file) => !isQueued(file) && (again || !saved.placeOf(file)),
    );
    const bytes = sizeOf(wanted);
    // The gallery takes a copy, so for a moment a file is on the phone twice.
    const largest = maxBy(wanted, (file) => file.sizeBytes)?.sizeBytes ?? 0;
    const needed = bytes + largest + batches.of(cameraId).bytes.queued;

    return {
      files: wanted,
      bytes,
      seconds: bytes / speedometer.expected(),
      fits: fitsIn(freeBytes, needed),
      freeBytes,
    };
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
    await batch.put(wanted.map(toJob));
    update();
    return wanted.length;
  }

  function setPaused(cameraId, pausedBy) {
    batches.setPaused(cameraId, pausedBy);
    update();
  }

  function retryFailed(cameraId) {
    const batch = batches.of(cameraId);
    batch.mark([...batch.failed], "queued");
    setPaused(cameraId, null);
  }

  async function cancel(cameraId) {
    const batch = batches.of(cameraId);
    batch.mark(batch.queued(), "cancelled");
    update();
    await runner.settled();
    await files.removeFolder(batches.partsFolderOf(cameraId)).catch(ignore);
  }

  async function dismiss(cameraId) {
    await batches.load();
    await cancel(cameraId);
    await batches.remove(cameraId);
    update();
  }

  /** Cancels the jobs that `pick(batch)` names, whose files have left the card. */
  function withdraw(pick) {
    for (const batch of batches.all()) {
      batch.mark(pick(batch).filter(isUnfinished), "cancelled");
    }
    update();
  }

  async function start() {
    runner.start();
    await batches.load();
    update();
  }

  async function stop() {
    const stopped = runner.stop();
    lifeline.update({ isSaving: false, isWanted: false });
    await stopped;
    await batches.flush();
  }

  return {
    store,
    update,
    start,
    stop,
    plan,
    stateOf,
    retryFailed,
    add: (...args) => inOrder(add, ...args),
    cancel: (cameraId) => inOrder(cancel, cameraId),
    dismiss: (cameraId) => inOrder(dismiss, cameraId),
    pause: (cameraId) => setPaused(cameraId, "user"),
    resume: (cameraId) => setPaused(cameraId, null),
    progressOf: (file) =>
      (runner.taskFor(file)?.bytes ?? 0) / (file.sizeBytes || 1),
    withdrawFiles: (gone) => withdraw((batch) => gone.map(batch.jobFor)),
    withdrawCard: (storageId) =>
      withdraw((batch) => [...batch.queuedOn(storageId)]),
  };
}
