import { dateOf, hasUnsetClock } from "./clock.js";

const VISIT_GAP_MS = 2 * 60_000;

/**
 * Days come in the order the card was written, not by date, so that the newest
 * files are on top even when the camera's clock was wrong.
 */
export function groupByDay(files) {
  const days = new Map();
  let day = null;
  let clockResets = 0;

  for (const file of files) {
    const date = dateOf(file);
    if (date !== day?.date) {
      const isClockUnset = hasUnsetClock(file);
      if (isClockUnset && !day?.isClockUnset) clockResets += 1;
      // Every reset starts on 1 January 1970, yet those are different days.
      const key = isClockUnset ? `${date}/${clockResets}` : date;
      if (!days.has(key)) days.set(key, { date, isClockUnset, files: [] });
      day = days.get(key);
    }
    day.files.push(file);
  }
  return [...days.values()];
}

/** Folds triggers less than two minutes apart: one animal lingering, most likely. */
export function groupByVisit(files) {
  const visits = [];
  let previousMs = Infinity;

  for (const file of files) {
    if (Math.abs(previousMs - file.takenMs) >= VISIT_GAP_MS) visits.push([]);
    visits[visits.length - 1].push(file);
    previousMs = file.takenMs;
  }
  return visits;
}
