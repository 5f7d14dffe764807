import { hasUnsetClock, hourOf } from "./clock.js";

export const HOURS_IN_DAY = 24;

/** `kind` is "all", "photo", "video" or "unsaved"; `hour` is 0 to 23, or null. */
export const NO_FILTER = { kind: "all", hour: null };

export function filterByKind(files, kind, isSaved) {
  if (kind === "all") return files;
  if (kind === "unsaved") return files.filter((file) => !isSaved(file));
  return files.filter((file) => file.type === kind);
}

export function filterByHour(files, hour) {
  if (hour === null) return files;
  return files.filter((file) => hourOf(file) === hour && !hasUnsetClock(file));
}

/** Files from an unset clock are left out: their hour says nothing about the animal. */
export function countByHour(files) {
  const counts = new Array(HOURS_IN_DAY).fill(0);
  for (const file of files) {
    if (!hasUnsetClock(file)) counts[hourOf(file)] += 1;
  }
  return counts;
}
