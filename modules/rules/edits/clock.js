/** A time from the actor's phone on the server's clock, and never in the future. */
export function serverTime(phoneTime, { now, clockOffsetMs = 0 }) {
  const corrected = Math.max(Date.parse(phoneTime) + clockOffsetMs, 0);
  return new Date(Math.min(corrected, Date.parse(now))).toISOString();
}
