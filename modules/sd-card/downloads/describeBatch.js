import { sumBy } from "es-toolkit/math";
import { failure } from "../failures.js";

function phaseOf(batch, { pausedBy, isSaving }) {
  if (batch.counts.queued === 0) return "finished";
  if (pausedBy) return "paused";
  return isSaving ? "saving" : "waiting";
}

function problemOf(batch, phase, { pausedBy, storageId }) {
  if (phase === "paused" && pausedBy === "phoneFull") {
    return failure("phoneFull");
  }
  const isCardAway = batch.queuedOn(storageId).size === 0;
  return phase === "waiting" && isCardAway ? failure("otherCard") : null;
}

/** A batch as screens show it. */
export function describeBatch(batch, situation) {
  const { cameraId, counts, bytes } = batch;
  const { cameraName, tasks, speed } = situation;
  const phase = phaseOf(batch, situation);
  const savedBytes = bytes.gallery + bytes.app;
  const totalBytes = savedBytes + bytes.queued;
  const doneBytes = savedBytes + sumBy(tasks, (task) => task.bytes);
  const bytesPerSecond = phase === "saving" ? speed : null;

  return {
    cameraId,
    cameraName,
    phase,
    problem: problemOf(batch, phase, situation),
    total: batch.size(),
    saved: counts.gallery + counts.app,
    keptInApp: counts.app,
    failed: [...batch.failed],
    cancelled: counts.cancelled,
    remaining: counts.queued,
    totalBytes,
    doneBytes,
    bytesPerSecond,
    secondsLeft: bytesPerSecond && (totalBytes - doneBytes) / bytesPerSecond,
    active: tasks.map(({ job }) => job.file),
  };
}
