import { countOf, formatBytes, formatCount } from "./format";

/** "2,571 files · 13.1 GB". */
export const describeAmount = (count, bytes) =>
  `${countOf(count, "file")} · ${formatBytes(bytes)}`;

function describeUnsaved({ count, unsavedCount }) {
  if (count === 1) return unsavedCount ? "It is not saved" : "It is saved";
  if (unsavedCount === 0) return "All of them are saved";
  const verb = unsavedCount === 1 ? "is" : "are";
  return `${formatCount(unsavedCount)} of them ${verb} not saved`;
}

function describeLowerBound({ count, unsavedCount }) {
  if (unsavedCount > 0) {
    return `At least ${describeUnsaved({ count, unsavedCount })} on this phone, and the rest can only be checked over WiFi.`;
  }
  return `${count === 1 ? "It" : "They"} may not be saved on this phone, which can only be checked over WiFi.`;
}

/** What a delete or a format will cost. */
export function describeLoss(loss) {
  if (loss.count === 0) {
    return "The card holds no photos or videos. Anything else on it will be erased. This cannot be undone.";
  }
  const unsaved = loss.isLowerBound
    ? describeLowerBound(loss)
    : `${describeUnsaved(loss)} on this phone.`;
  return `${countOf(loss.count, "file")} will be erased from the SD card. ${unsaved} This cannot be undone.`;
}

/** A wait, no more exact than a radio link allows: "about 20 s", "about 1 h 5 min". */
export function describeWait(seconds) {
  if (seconds <= 55)
    return `about ${Math.max(1, Math.ceil(seconds / 5)) * 5} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `about ${minutes} min`;
  const hours = `about ${Math.floor(minutes / 60)} h`;
  return minutes % 60 ? `${hours} ${minutes % 60} min` : hours;
}

function describeSpeed({ bytesPerSecond, secondsLeft, cameraName }) {
  if (secondsLeft === null) return `From ${cameraName}`;
  return `${formatBytes(bytesPerSecond)}/s · ${describeWait(secondsLeft)} left`;
}

function describeOutcome({ total, saved, failed, cancelled }) {
  if (saved === total) return `${countOf(saved, "file")} saved`;
  return Object.entries({ saved, failed: failed.length, cancelled })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${formatCount(count)} ${outcome}`)
    .join(" · ");
}

function describePlace({ saved, keptInApp, cameraName }) {
  if (saved === 0) return `From ${cameraName}`;
  if (keptInApp === 0) return "In your gallery";
  return `${formatCount(keptInApp)} kept in the app, not in your gallery`;
}

/** The two lines that sum up one camera's downloads. */
export function describeBatch(batch) {
  const { phase, total, remaining, problem, cameraName } = batch;
  const current = Math.min(total, total - remaining + 1);
  const position = `${formatCount(current)} of ${formatCount(total)}`;

  switch (phase) {
    case "saving":
      return { title: `Saving ${position}`, detail: describeSpeed(batch) };
    case "paused":
      return {
        title: `Paused at ${position}`,
        detail: problem?.message ?? `From ${cameraName}`,
      };
    case "waiting":
      return {
        title: `${countOf(remaining, "file")} waiting`,
        detail: problem?.message ?? `Needs WiFi to ${cameraName}`,
      };
    default:
      return { title: describeOutcome(batch), detail: describePlace(batch) };
  }
}
