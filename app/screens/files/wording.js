import { dateOf, timeOf, todayAtCamera } from "@gloaming/modules/sd-card";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

/** "Today", "Yesterday", "Tue 5 Jan" or "3 Nov 2026", as they are where the camera hangs. */
export function describeDay(file, nowMs) {
  const day = parseISO(dateOf(file));
  const today = parseISO(todayAtCamera(file, nowMs));
  const daysAgo = differenceInCalendarDays(today, day);
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  return format(day, isSameYear(day, today) ? "EEE d MMM" : "d MMM yyyy");
}

/** "7 Jan 2027, 06:43", by the camera's clock. */
export const describeMoment = (file) =>
  `${format(parseISO(dateOf(file)), "d MMM yyyy")}, ${timeOf(file)}`;

export const padHour = (hour) => String(hour).padStart(2, "0");

export const describeHour = (hour) =>
  `${padHour(hour)}:00 to ${padHour(hour + 1)}:00`;
