const MINUTE_MS = 60_000;
const DATE_TIME_ZONE =
  /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)([+-])(\d\d):(\d\d)$/;

/** A date whose UTC fields read as the wall clock does in that zone. */
export const wallClock = (ms, utcOffsetMinutes) =>
  new Date(ms + utcOffsetMinutes * MINUTE_MS);

export const hostUtcOffsetMinutes = () => 0 - new Date().getTimezoneOffset();

/** OSC's spelling of a time: `2027:01:07 06:43:10+01:00`. */
export function formatDateTimeZone(ms, utcOffsetMinutes) {
  const wall = wallClock(ms, utcOffsetMinutes).toISOString();
  const date = wall.slice(0, 10).replaceAll("-", ":");
  const sign = utcOffsetMinutes < 0 ? "-" : "+";
  const offset = wallClock(0, Math.abs(utcOffsetMinutes)).toISOString();
  return `${date} ${wall.slice(11, 19)}${sign}${offset.slice(11, 16)}`;
}

/** The reverse; null if the text is no such time. */
export function parseDateTimeZone(text) {
  const match = DATE_TIME_ZONE.exec(text);
  if (!match) return null;
  const [, year, month, day, time, sign, hours, minutes] = match;
  const zone = `${sign}${hours}:${minutes}`;
  const ms = Date.parse(`${year}-${month}-${day}T${time}${zone}`);
  const utcOffsetMinutes = Number(sign + hours) * 60 + Number(sign + minutes);
  return Number.isNaN(ms) ? null : { ms, utcOffsetMinutes };
}

export const newClockMemory = (offsetMs) => ({
  offsetMs,
  setAtMs: Date.now(),
  utcOffsetMinutes: hostUtcOffsetMinutes(),
});

/** The camera's own clock, which drifts from the moment it was last set. */
export function createClock(memory, tuning) {
  function offsetMs() {
    const driftMs =
      ((Date.now() - memory.setAtMs) * tuning.clockDriftPpm) / 1e6;
    return memory.offsetMs + Math.round(driftMs);
  }

  function set({ ms, utcOffsetMinutes = memory.utcOffsetMinutes }) {
    const setAtMs = Date.now();
    Object.assign(memory, {
      offsetMs: ms - setAtMs,
      setAtMs,
      utcOffsetMinutes,
    });
  }

  return {
    offsetMs,
    set,
    now: () => Date.now() + offsetMs(),
    utcOffsetMinutes: () => memory.utcOffsetMinutes,
  };
}
