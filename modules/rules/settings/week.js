export const MINUTES_PER_DAY = 24 * 60;
const MIDNIGHT = "00:00";

/** In the order that people read a week. `day` is the camera's number: 0 is Sunday. */
export const WEEK = [
  { day: 1, name: "Monday", short: "Mon" },
  { day: 2, name: "Tuesday", short: "Tue" },
  { day: 3, name: "Wednesday", short: "Wed" },
  { day: 4, name: "Thursday", short: "Thu" },
  { day: 5, name: "Friday", short: "Fri" },
  { day: 6, name: "Saturday", short: "Sat" },
  { day: 0, name: "Sunday", short: "Sun" },
];

const NAMES_OF_DAY_SETS = {
  "Mon, Tue, Wed, Thu, Fri, Sat, Sun": "Every day",
  "Mon, Tue, Wed, Thu, Fri": "Weekdays",
  "Sat, Sun": "Weekends",
};

export const isAllDay = ({ start, end }) =>
  start === MIDNIGHT && end === MIDNIGHT;

export const crossesMidnight = ({ start, end }) =>
  end < start && end !== MIDNIGHT;

function minuteOfDay(time) {
  const [hours, minutes] = time.split(":").map(Number);
  return hours * 60 + minutes;
}

/** A window cut at midnight into `{day, from, to}` minutes, `to` excluded. */
export function spansOf(window) {
  const from = minuteOfDay(window.start);
  const to = minuteOfDay(window.end) || MINUTES_PER_DAY;
  if (!crossesMidnight(window)) {
    return window.days.map((day) => ({ day, from, to }));
  }
  return window.days.flatMap((day) => [
    { day, from, to: MINUTES_PER_DAY },
    { day: (day + 1) % WEEK.length, from: 0, to },
  ]);
}

export function describeDays({ days }) {
  const list = WEEK.filter(({ day }) => days.includes(day))
    .map(({ short }) => short)
    .join(", ");
  return NAMES_OF_DAY_SETS[list] ?? list;
}

export const describeHours = (window) =>
  isAllDay(window) ? "All day" : `${window.start}–${window.end}`;
