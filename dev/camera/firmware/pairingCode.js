import { Refusal } from "./refusal.js";

const TRIES = 5;
const LOCKOUT_MS = 60_000;

export const newLockoutMemory = () => ({ wrongCodes: 0, untilMs: 0 });

/** Returns a check that refuses a wrong code, and every code after five. */
export function createCodeCheck(memory, printedCode) {
  function refuseIfLockedOut() {
    const seconds = Math.ceil((memory.untilMs - Date.now()) / 1000);
    if (seconds <= 0) return;
    throw new Refusal("_lockedOut", "Too many wrong codes.", {
      _retryAfterSeconds: seconds,
    });
  }

  return function checkCode(code) {
    refuseIfLockedOut();
    if (code === printedCode) {
      memory.wrongCodes = 0;
      return;
    }
    memory.wrongCodes += 1;
    if (memory.wrongCodes === TRIES) {
      memory.wrongCodes = 0;
      memory.untilMs = Date.now() + LOCKOUT_MS;
      refuseIfLockedOut();
    }
    throw new Refusal("_wrongCode", "That is not this camera's code.", {
      _triesLeft: TRIES - memory.wrongCodes,
    });
  };
}
