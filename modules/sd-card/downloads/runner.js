import { ignore } from "../../camera-link/index.js";
import { createPart } from "../transfer/part.js";
import { isUnfinished } from "./batch.js";
import { createFileSaver } from "./saveFile.js";

// Enough that the link has work while other files are being checked and handed over.
const FILES_AT_ONCE = 4;

/** Works on whichever queued files lie on the card that can be reached now. */
export function createRunner(parts, batches, listeners) {
  const { onChange, onProgress, onAdvance } = listeners;
  const { files, slot, speedometer } = parts;
  const saveFile = createFileSaver(parts);
  const tasks = new Map();
  let isStopped = true;

  /** The jobs of a batch that could be worked on. Its card may be in any camera. */
  function readyIn(batch) {
    const card = slot.current();
    const isHeldUp =
      isStopped ||
      !card?.hasWifi ||
      batches.headingOf(batch.cameraId)?.pausedBy;
    return isHeldUp ? new Set() : batch.queuedOn(card.storageId);
  }

  // Saved is saved, even if Cancel came a moment too late, or it failed in another camera.
  function recordSaved(file, place) {
    for (const batch of batches.all()) {
      const job = batch.jobFor(file);
      if (job) batch.mark(job, place);
    }
  }

  function recordFailure({ batch, job }, error) {
    if (error.code === "phoneFull") {
      batches.setPaused(batch.cameraId, "phoneFull");
    } else {
      batch.mark(job, "failed", error.message);
    }
  }

  async function carryOut(task) {
    const { batch, job, part, signal } = task;
    try {
      recordSaved(job.file, await saveFile(task));
    } catch (error) {
      if (!signal.aborted) recordFailure(task, error);
      const mayResume = isUnfinished(batch.jobFor(job.file));
      if (!mayResume) await part.discard().catch(ignore);
    }

    tasks.delete(job.file.key);
    onChange();
    if (tasks.size === 0) speedometer.rest();
  }

  function begin(batch, job) {
    const { cameraId } = batch;
    const controller = new AbortController();
    const task = {
      batch,
      job,
      part: createPart(files, batches.partsFolderOf(cameraId), job.file),
      camera: { cameraId, cameraName: batches.headingOf(cameraId).cameraName },
      signal: controller.signal,
      abort: () => controller.abort(),
      bytes: 0,
      onAdvance,
      onProgress(bytes) {
        task.bytes = bytes;
        onProgress();
      },
    };
    tasks.set(job.file.key, task);
    task.ended = carryOut(task);
  }

  /** Calls off what may no longer run, and begins what may. */
  function adjust() {
    for (const task of tasks.values()) {
      if (!readyIn(task.batch).has(task.job)) task.abort();
    }
    for (const batch of batches.all()) {
      for (const job of readyIn(batch)) {
        if (tasks.size >= FILES_AT_ONCE) return;
        if (!tasks.has(job.file.key)) begin(batch, job);
      }
    }
  }

  /** Resolves once the work that was called off has let go of its files. */
  function settled() {
    const calledOff = [...tasks.values()].filter(
      ({ signal }) => signal.aborted,
    );
    return Promise.all(calledOff.map(({ ended }) => ended));
  }

  return {
    adjust,
    settled,
    isSaving: (batch) => readyIn(batch).size > 0,
    taskFor: (file) => tasks.get(file.key),
    tasksOf: (batch) =>
      [...tasks.values()].filter(
        (task) => task.batch === batch && !task.signal.aborted,
      ),

    start() {
      isStopped = false;
    },

    stop() {
      isStopped = true;
      adjust();
      return settled();
    },
  };
}
