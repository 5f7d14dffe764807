export {
  describeSetting,
  isSameSetting,
  SETTINGS,
  settingsSchema,
} from "./catalogue.js";
export { judgeClock } from "./clock.js";
export {
  armedSpans,
  MAX_WINDOWS,
  scheduleSchema,
  scheduleWindowSchema,
} from "./schedule.js";
export {
  crossesMidnight,
  describeDays,
  describeHours,
  MINUTES_PER_DAY,
  WEEK,
} from "./week.js";
