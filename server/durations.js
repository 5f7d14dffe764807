export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const CODE_LIFE = 10 * MINUTE;
export const SESSION_LIFE = 180 * DAY;

export const fromNow = (duration) =>
  new Date(Date.now() + duration).toISOString();
export const ago = (duration) => fromNow(-duration);
export const now = () => fromNow(0);
