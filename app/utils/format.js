import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";

const BYTE_UNITS = ["B", "kB", "MB", "GB", "TB"];
const DAYS_COUNTED = 30;
const grouped = new Intl.NumberFormat("en-GB");

export const formatCount = (count) => grouped.format(count);

/** "1 file", "2,571 files". */
export const countOf = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

export const capitalise = (word) => word[0].toUpperCase() + word.slice(1);

/** "3.1 MB", in the decimal units that are printed on SD cards. */
export function formatBytes(bytes) {
  let amount = bytes;
  let unit = 0;
  while (Math.round(amount) >= 1000 && unit < BYTE_UNITS.length - 1) {
    amount /= 1000;
    unit += 1;
  }
  return `${Number(amount.toFixed(amount < 100 ? 1 : 0))} ${BYTE_UNITS[unit]}`;
}

/** A running time from seconds: "0:20", "1:02:03". */
export function formatDuration(seconds) {
  const whole = Math.max(0, Math.floor(seconds));
  const twoDigits = (value) => String(value % 60).padStart(2, "0");
  const minutes = Math.floor(whole / 60);
  if (minutes < 60) return `${minutes}:${twoDigits(whole)}`;
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes)}:${twoDigits(whole)}`;
}

/** "just now", "2 min ago", "yesterday", "on 3 Nov 2026". */
export function formatAgo(time, now = Date.now()) {
  const minutes = differenceInMinutes(now, time);
  if (minutes < 1) return "just now";
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;

  const days = differenceInCalendarDays(now, time);
  if (days <= 1) return "yesterday";
  return days <= DAYS_COUNTED
    ? `${days} days ago`
    : `on ${format(time, "d MMM yyyy")}`;
}
