import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { armedSpans, scheduleSchema } from "./schedule.js";

const DAY = 1440;
const WEEK = 7 * DAY;
const RUNS = { seed: 1, numRuns: 400 };

const timeOf = (minute) =>
  new Date(minute * 60_000).toISOString().slice(11, 16);
const minuteOf = (time) => Date.parse(`1970-01-01T${time}Z`) / 60_000;
const errorOf = (schedule) =>
  scheduleSchema.safeParse(schedule).error?.issues[0].message;

// A few round times make windows that touch exactly, which random minutes never would.
const times = fc
  .oneof(fc.nat(DAY - 1), fc.constantFrom(0, 1, 360, 720, 1080, DAY - 1))
  .map(timeOf);
const windows = fc
  .record({
    days: fc.uniqueArray(fc.nat(6), { minLength: 1, maxLength: 3 }),
    start: times,
    end: times,
  })
  .filter(({ start, end }) => start !== end || start === "00:00");
const schedules = fc.array(windows, { minLength: 1, maxLength: 4 });

function countWindowsPerMinute(schedule) {
  const counts = new Uint8Array(WEEK);
  for (const { days, start, end } of schedule) {
    const stop = minuteOf(end);
    for (const day of days) {
      let minute = day * DAY + minuteOf(start);
      do {
        counts[minute % WEEK] += 1;
        minute += 1;
      } while (minute % DAY !== stop);
    }
  }
  return counts;
}

test("a schedule is refused exactly when some minute is in two windows", () => {
  const agrees = (schedule) =>
    scheduleSchema.safeParse(schedule).success ===
    countWindowsPerMinute(schedule).every((count) => count <= 1);
  fc.assert(fc.property(schedules, agrees), RUNS);
});

test("the armed spans cover exactly the minutes of the windows", () => {
  const agrees = (schedule) => {
    const counts = new Uint8Array(WEEK);
    for (let day = 0; day < 7; day += 1) {
      for (const { from, to } of armedSpans(schedule, day)) {
        for (let minute = from; minute < to; minute += 1) {
          counts[day * DAY + minute] += 1;
        }
      }
    }
    assert.deepEqual(counts, countWindowsPerMinute(schedule));
  };
  fc.assert(fc.property(schedules, agrees), RUNS);
});

test("Saturday night overlaps Sunday morning, and both windows are named", () => {
  assert.equal(
    errorOf([
      { days: [6], start: "22:00", end: "06:00" },
      { days: [3], start: "09:00", end: "10:00" },
      { days: [0], start: "05:59", end: "08:00" },
    ]),
    "Window 1 (Sat, 22:00–06:00) and window 3 (Sun, 05:59–08:00) overlap on Sunday.",
  );
});

test("a camera without a schedule is always armed", () => {
  assert.deepEqual(armedSpans([], 2), [{ day: 2, from: 0, to: DAY }]);
});

test("days are sorted and counted once", () => {
  const [window] = scheduleSchema.parse([
    { days: [5, 0, 5], start: "06:00", end: "07:00" },
  ]);
  assert.deepEqual(window.days, [0, 5]);
});

test("a window that cannot be meant is refused with its cause", () => {
  const dawn = { days: [1], start: "06:00", end: "07:00" };
  const five = [1, 2, 3, 4, 5].map((day) => ({ ...dawn, days: [day] }));
  assert.match(errorOf([{ ...dawn, days: [] }]), /at least one day/);
  assert.match(errorOf([{ ...dawn, end: "24:00" }]), /Choose a time/);
  assert.match(errorOf([{ ...dawn, end: "06:00" }]), /at the same time/);
  assert.match(errorOf(five), /at most 4 windows/);
});
