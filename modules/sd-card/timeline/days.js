import { dateOf, hasUnsetClock } from "./clock.js";

const VISIT_GAP_MS = 2 * 60_000;

function daysInCardOrder(files) {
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

/**
 * The latest day first. Days from an unset clock keep their place in the order
 * that the card was written, so new files dated 1970 are still on top.
 */
export function groupByDay(files) {
  const days = daysInCardOrder(files);
  const earliestFirst = days
    .filter((day) => !day.isClockUnset)
    .sort((one, other) => (one.date < other.date ? -1 : 1));
  return days.map((day) => (day.isClockUnset ? day : earliestFirst.pop()));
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
