export { dateOf, hasUnsetClock, timeOf, todayAtCamera } from "./clock.js";
export { groupByDay, groupByVisit } from "./days.js";
export {
  countByHour,
  filterByHour,
  filterByKind,
  HOURS_IN_DAY,
  NO_FILTER,
} from "./filters.js";
export { keepPlace, layOutDays } from "./layout.js";
export {
  coverageOf,
  select,
  selectedAmong,
  sizeOf,
  toggle,
} from "./selection.js";
