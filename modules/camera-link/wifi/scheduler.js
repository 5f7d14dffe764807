import { untilAborted } from "../../transport/index.js";
import { failure } from "../failures.js";
import { deferred } from "../promises.js";

const PRIORITIES = ["command", "screen", "bulk"];

/**
 * Shares a camera's few connections: commands first, then what is on screen,
 * then bulk. Bulk narrows to one connection while the screen needs the link.
 */
export function createScheduler(slots) {
  const waiting = { command: new Set(), screen: new Set(), bulk: new Set() };
  const running = { command: 0, screen: 0, bulk: 0 };

  const hasFreeSlot = () =>
    running.command + running.screen + running.bulk < slots;

  function mayStart(priority) {
    const yields = priority === "bulk" && running.screen > 0;
    return hasFreeSlot() && !(yields && running.bulk > 0);
  }

  function startWaiting() {
    for (const priority of PRIORITIES) {
      for (const start of waiting[priority]) {
        if (!mayStart(priority)) break;
        waiting[priority].delete(start);
        running[priority] += 1;
        start();
      }
    }
  }

  /** Rejects with "wifiBusy" if its turn has not come within `patienceMs`. */
  async function schedule(priority, work, signal, patienceMs) {
    const { promise: turn, resolve: start, reject } = deferred();
    const giveUp = () => reject(failure("wifiBusy"));
    const timer = patienceMs && setTimeout(giveUp, patienceMs);
    waiting[priority].add(start);
    startWaiting();

    try {
      await untilAborted(turn, signal);
      return await work();
    } finally {
      clearTimeout(timer);
      const neverStarted = waiting[priority].delete(start);
      if (!neverStarted) running[priority] -= 1;
      startWaiting();
    }
  }

  return { schedule, hasFreeSlot };
}
