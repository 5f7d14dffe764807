import assert from "node:assert/strict";
import { setImmediate as nextTurn } from "node:timers/promises";
import FakeTimers from "@sinonjs/fake-timers";

const STUCK_AFTER_MS = 10 * 60_000;

/** A clock that jumps from timer to timer, so that minutes of waiting take none. */
export function startVirtualTime() {
  const clock = FakeTimers.install({
    now: Date.now(),
    toFake: [
      "setTimeout",
      "clearTimeout",
      "setInterval",
      "clearInterval",
      "Date",
    ],
  });

  async function until(condition) {
    const stuckAt = clock.now + STUCK_AFTER_MS;
    await nextTurn();
    while (!condition()) {
      assert.ok(clock.countTimers() > 0 && clock.now < stuckAt, "It is stuck.");
      clock.next();
      await nextTurn();
    }
  }

  async function settle(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => (isSettled = true));
    await until(() => isSettled);
    return promise;
  }

  return {
    until,
    settle,
    pass: (ms) => clock.tickAsync(ms),
    countTimers: () => clock.countTimers(),
    stop: () => clock.uninstall(),
  };
}
