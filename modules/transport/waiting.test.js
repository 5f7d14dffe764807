import assert from "node:assert/strict";
import { getEventListeners } from "node:events";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { backoffDelay, sleep, withDeadline } from "./index.js";

function hangingWork(limitMs, options) {
  let deadline;
  const outcome = withDeadline(
    limitMs,
    (given) => new Promise(() => (deadline = given)),
    options,
  );
  return { deadline, outcome };
}

const isPending = async (promise) =>
  (await Promise.race([promise, nextTurn()])) === undefined;

test("work that ignores its signal still times out", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const { deadline, outcome } = hangingWork(1000);

  t.mock.timers.tick(1000);

  await assert.rejects(outcome, { code: "timeout" });
  assert.equal(deadline.signal.aborted, true);
});

test("extending restarts the limit", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const { deadline, outcome } = hangingWork(1000);

  t.mock.timers.tick(900);
  deadline.extend();
  t.mock.timers.tick(900);
  assert.ok(await isPending(outcome));

  t.mock.timers.tick(100);
  await assert.rejects(outcome, { code: "timeout" });
});

test("aborting ends the work, and work is not begun once aborted", async () => {
  const controller = new AbortController();
  const { deadline, outcome } = hangingWork(60_000, controller);

  controller.abort();

  await assert.rejects(outcome, { code: "aborted" });
  assert.equal(deadline.signal.aborted, true);
  await assert.rejects(withDeadline(1, assert.fail, controller), {
    code: "aborted",
  });
  await assert.rejects(sleep(60_000, controller.signal), { code: "aborted" });
});

test("finished work leaves no listener on a long-lived signal", async () => {
  const { signal } = new AbortController();

  await withDeadline(1000, async () => "done", { signal });
  await sleep(1, signal);
  await nextTurn();

  assert.deepEqual(getEventListeners(signal, "abort"), []);
});

test("backoff doubles up to its ceiling, with jitter below it", () => {
  const delays = (random) =>
    [0, 1, 2, 20].map((attempt) => backoffDelay(attempt, { random }));

  assert.deepEqual(
    delays(() => 1),
    [500, 1000, 2000, 30_000],
  );
  assert.deepEqual(
    delays(() => 0),
    [250, 500, 1000, 15_000],
  );
});
