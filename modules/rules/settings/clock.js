import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

/** The clock is set in whole seconds, over a link that takes a moment. */
const RIGHT_WITHIN_MS = 3 * SECOND_MS;
const WARN_BEYOND_MS = 2 * MINUTE_MS;

function describeError(errorMs) {
  const size = Math.abs(errorMs);
  if (size <= RIGHT_WITHIN_MS) return "The camera's clock matches this phone.";
  if (size > YEAR_MS) return "The camera has lost the date and time.";

  const direction = errorMs > 0 ? "fast" : "slow";
  return `The camera's clock is ${formatDistanceStrict(size, 0)} ${direction}.`;
}

/** Compares the time of day on the camera with the phone's, so that a missed daylight-saving switch shows. */
export function judgeClock(
  { clockOffsetMs, utcOffsetMinutes },
  phoneUtcOffsetMinutes = -new Date().getTimezoneOffset(),
) {
  const zoneGapMs = (utcOffsetMinutes - phoneUtcOffsetMinutes) * MINUTE_MS;
  const errorMs = clockOffsetMs + zoneGapMs;
  const isOut = Math.abs(errorMs) > WARN_BEYOND_MS;

  if (!isOut && zoneGapMs !== 0) {
    return { isOut: true, message: "The camera is set to another time zone." };
  }
  return { isOut, message: describeError(errorMs) };
}
