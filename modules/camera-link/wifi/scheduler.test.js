import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { createScheduler } from "./scheduler.js";

function watchedScheduler(slots) {
  const { schedule } = createScheduler(slots);
  const finishers = new Map();
  return {
    /** Jobs are named after their priority: "bulk 1". */
    add(name, signal) {
      const work = () => new Promise((finish) => finishers.set(name, finish));
      return schedule(name.split(" ")[0], work, signal);
    },
    async runningAfter(...finished) {
      await settle();
      for (const name of finished) {
        finishers.get(name)();
        finishers.delete(name);
      }
      await settle();
      return [...finishers.keys()];
    },
  };
}

test("commands go first, then the screen, then bulk", async () => {
  const { add, runningAfter } = watchedScheduler(1);
  for (const job of ["bulk 1", "bulk 2", "screen 1", "command 1"]) add(job);

  assert.deepEqual(await runningAfter("bulk 1"), ["command 1"]);
  assert.deepEqual(await runningAfter("command 1"), ["screen 1"]);
  assert.deepEqual(await runningAfter("screen 1"), ["bulk 2"]);
});

test("bulk narrows to one connection while the screen is loading", async () => {
  const { add, runningAfter } = watchedScheduler(3);
  for (const job of ["screen 1", "bulk 1", "bulk 2", "bulk 3"]) add(job);

  assert.deepEqual(await runningAfter(), ["screen 1", "bulk 1"]);
  assert.equal((await runningAfter("screen 1")).length, 3);
});

test("a cancelled job never runs and costs no connection", async () => {
  const { add, runningAfter } = watchedScheduler(1);
  const scrolledPast = new AbortController();
  add("screen 1");
  const cancelled = add("screen 2", scrolledPast.signal);
  add("screen 3");

  scrolledPast.abort();

  await assert.rejects(cancelled, { code: "aborted" });
  assert.deepEqual(await runningAfter(), ["screen 1"]);
  assert.deepEqual(await runningAfter("screen 1"), ["screen 3"]);
});

test("a failed job frees its connection", async () => {
  const { schedule, hasFreeSlot } = createScheduler(1);
  await assert.rejects(
    schedule("bulk", () => Promise.reject(new Error("cut"))),
  );
  assert.equal(hasFreeSlot(), true);
});
