import { failure } from "../failures.js";

const LOCKOUT_SECONDS = 60;

/** Mirrors each camera's own block on codes, so that it shows after a Retry too. */
export function createLockouts() {
  const endsBySerial = new Map();
  const until = (serial) => endsBySerial.get(serial) ?? 0;

  async function guard(serial, tryCode) {
    if (Date.now() < until(serial)) throw failure("lockedOut");
    try {
      return await tryCode();
    } catch (error) {
      if (error.code === "lockedOut") {
        const seconds = error.retryAfterSeconds ?? LOCKOUT_SECONDS;
        endsBySerial.set(serial, Date.now() + seconds * 1000);
      }
      throw error;
    }
  }

  return { guard, until };
}
