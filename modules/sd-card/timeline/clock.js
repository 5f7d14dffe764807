// `takenAt` is the camera's wall clock with its offset: 2027-01-07T06:43:10+01:00.
// Reading it as text keeps the phone's own time zone out of it.

const FIRST_BELIEVABLE_YEAR = "2000";

export const dateOf = (file) => file.takenAt.slice(0, 10);

export const timeOf = (file) => file.takenAt.slice(11, 16);

export const hourOf = (file) => Number(file.takenAt.slice(11, 13));

/** A camera that lost power counts from 1970 until its clock is set. */
export const hasUnsetClock = (file) => file.takenAt < FIRST_BELIEVABLE_YEAR;

/** The date it is now in the time zone where the file was taken. */
export function todayAtCamera(file, nowMs) {
  const wallClockMs = Date.parse(`${file.takenAt.slice(0, 19)}Z`);
  const offsetMs = wallClockMs - file.takenMs;
  return new Date(nowMs + offsetMs).toISOString().slice(0, 10);
}
