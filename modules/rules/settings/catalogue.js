import { z } from "zod";
import { scheduleSchema } from "./schedule.js";
import { describeDays, describeHours } from "./week.js";

const minutes = (...counts) => counts.map((count) => count * 60);

function describeSeconds(total) {
  if (total === 0) return "None";
  if (total < 60) return `${total} s`;
  const wholeMinutes = `${Math.floor(total / 60)} min`;
  return total % 60 === 0 ? wholeMinutes : `${wholeMinutes} ${total % 60} s`;
}

function describeSchedule(schedule) {
  if (schedule.length === 0) return "Always armed";
  return schedule
    .map((window) => `${describeDays(window)} ${describeHours(window)}`)
    .join("; ");
}

function oneOf(...namedValues) {
  const names = new Map(namedValues);
  const values = [...names.keys()];
  const message = `Choose one of ${[...names.values()].join(", ")}.`;
  return {
    values,
    describe: (value) => names.get(value),
    schema: z.literal(values, message),
  };
}

/** Any whole number between the ends is valid; a slider rests on the stops. */
function secondsWithStops(...stops) {
  const [min, max] = [stops[0], stops.at(-1)];
  const message = `Choose a whole number of seconds from ${min} to ${max}.`;
  return {
    values: stops,
    describe: describeSeconds,
    schema: z.int(message).min(min, message).max(max, message),
  };
}

export const SETTINGS = [
  {
    key: "resolution",
    group: "Picture",
    label: "Resolution",
    help: "Sharper video fills the card sooner.",
    control: "pills",
    ...oneOf(["720p", "720p"], ["1080p", "1080p"], ["2k", "2K"], ["4k", "4K"]),
  },
  {
    key: "photoMp",
    group: "Picture",
    label: "Photo size",
    help: "Larger photos crop better but download slower.",
    control: "pills",
    ...oneOf([8, "8 MP"], [16, "16 MP"], [24, "24 MP"]),
  },
  {
    key: "videoSeconds",
    group: "Picture",
    label: "Video length",
    help: "How long it films each time it is set off.",
    control: "slider",
    ...secondsWithStops(5, 10, 15, 20, 30, 45, ...minutes(1, 1.5, 2, 2.5, 3)),
  },
  {
    key: "nightMode",
    group: "Picture",
    label: "Night mode",
    help: "Infrared sees in the dark. Auto starts it at dusk.",
    control: "pills",
    ...oneOf(["auto", "Auto"], ["on", "On"], ["off", "Off"]),
  },
  {
    key: "sensitivity",
    group: "Trigger",
    label: "Trigger sensitivity",
    help: "High catches mice and birds, but also waving grass.",
    control: "slider",
    ...oneOf(["low", "Low"], ["medium", "Medium"], ["high", "High"]),
  },
  {
    key: "pirDelaySeconds",
    group: "Trigger",
    label: "PIR delay",
    help: "How long the motion sensor rests after a capture.",
    control: "slider",
    ...secondsWithStops(
      ...[0, 1, 2, 3, 5, 10, 15, 20, 30, 45],
      ...minutes(1, 2, 3, 5, 10, 15, 20, 30, 45, 60),
    ),
  },
  {
    key: "schedule",
    group: "Trigger",
    label: "Schedule",
    help: "When the camera is armed. With no windows, always.",
    control: "schedule",
    describe: describeSchedule,
    schema: scheduleSchema,
  },
];

export const settingsSchema = z.object(
  Object.fromEntries(SETTINGS.map(({ key, schema }) => [key, schema])),
);

export const describeSetting = (key, value) =>
  SETTINGS.find((setting) => setting.key === key).describe(value);

/** For values that have been through their schema, which fixes the order of days and keys. */
export const isSameSetting = (value, other) =>
  JSON.stringify(value) === JSON.stringify(other);
