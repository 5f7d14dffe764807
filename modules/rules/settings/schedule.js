import { z } from "zod";
import {
  describeDays,
  describeHours,
  isAllDay,
  MINUTES_PER_DAY,
  spansOf,
  WEEK,
} from "./week.js";

export const MAX_WINDOWS = 4;

const timeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Choose a time, such as 18:30.");

export const scheduleWindowSchema = z
  .object({
    days: z
      .array(z.literal(WEEK.map(({ day }) => day)))
      .min(1, "Choose at least one day.")
      .overwrite((days) => [...new Set(days)].sort()),
    start: timeSchema,
    end: timeSchema,
  })
  .refine((window) => window.start !== window.end || isAllDay(window), {
    path: ["end"],
    message:
      "The window starts and ends at the same time. For a whole day, set both to 00:00.",
  });

function firstSharedDay(window, other) {
  const otherSpans = spansOf(other);
  const shared = spansOf(window).filter((span) =>
    otherSpans.some(
      ({ day, from, to }) =>
        day === span.day && from < span.to && span.from < to,
    ),
  );
  return WEEK.find(({ day }) => shared.some((span) => span.day === day));
}

function describeOverlap(schedule) {
  const nameOf = (index) =>
    `${index + 1} (${describeDays(schedule[index])}, ${describeHours(schedule[index])})`;

  for (let second = 1; second < schedule.length; second += 1) {
    for (let first = 0; first < second; first += 1) {
      const day = firstSharedDay(schedule[first], schedule[second]);
      if (day) {
        return `Window ${nameOf(first)} and window ${nameOf(second)} overlap on ${day.name}.`;
      }
    }
  }
  return null;
}

export const scheduleSchema = z
  .array(scheduleWindowSchema)
  .max(MAX_WINDOWS, {
    message: `A schedule has at most ${MAX_WINDOWS} windows.`,
    abort: true,
  })
  .superRefine((schedule, context) => {
    const message = describeOverlap(schedule);
    if (message) context.addIssue({ code: "custom", message });
  });

/** The minutes of one day in which the camera is armed: all of them without a schedule. */
export function armedSpans(schedule, day) {
  if (schedule.length === 0) return [{ day, from: 0, to: MINUTES_PER_DAY }];
  return schedule.flatMap(spansOf).filter((span) => span.day === day);
}
