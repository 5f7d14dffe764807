import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { Failure, untilAborted } from "../../transport/index.js";
import { followConnectivity } from "./connectivity.js";
import { createLoop } from "./loop.js";

const hang = (signal) => untilAborted(new Promise(() => {}), signal);
const failWith = (code, details) => async () => {
  throw new Failure(code, "It failed.", details);
};

/** Runs a loop on mock timers. `attempts` gathers the time of each catch-up. */
function startLoop(t, { catchUp, waitForNews = hang }) {
  t.mock.timers.enable({ apis: ["setTimeout", "Date"] });
  const attempts = [];
  const loop = createLoop({
    setStatus() {},
    exchange: {
      hasEdits: () => false,
      waitForNews,
      async catchUp(signal) {
        attempts.push(Date.now());
        await catchUp?.(signal);
      },
    },
  });
  loop.start();
  t.after(loop.stop);

  async function pass(seconds) {
    for (let tenth = 0; tenth < seconds * 10; tenth++) {
      await settle();
      t.mock.timers.tick(100);
    }
  }
  return { loop, attempts, pass };
}

test("retries slow down to one every 15 to 30 seconds, and never end", async (t) => {
  const { attempts, pass } = startLoop(t, { catchUp: failWith("offline") });

  await pass(600);

  const gaps = attempts.slice(1).map((time, at) => time - attempts[at]);
  const lateGaps = gaps.slice(6);
  assert.ok(gaps[0] <= 500);
  assert.ok(lateGaps.every((gap) => gap >= 15_000 && gap <= 30_000));
  assert.ok(new Set(lateGaps).size > 5, "They are jittered");
  assert.ok(attempts.at(-1) >= 570_000);
});

test("a server that asks for a pause gets it, unless the user asks to sync", async (t) => {
  const catchUp = failWith("tooManyRequests", { retryAfterMs: 60_000 });
  const { loop, attempts, pass } = startLoop(t, { catchUp });

  await pass(59);
  assert.equal(attempts.length, 1);
  await loop.syncNow();
  assert.equal(attempts.length, 2);
});

test("a network that breaks only long polls is not hammered", async (t) => {
  const { attempts, pass } = startLoop(t, { waitForNews: failWith("offline") });

  await pass(120);

  assert.ok(attempts.length < 15);
});

test("pausing ends a request that hangs, and frees whoever waits on it", async (t) => {
  const { loop, attempts } = startLoop(t, { catchUp: hang });
  const syncing = loop.syncNow();

  loop.setPaused(true);
  await syncing;
  loop.setPaused(false);
  await settle();

  assert.equal(attempts.length, 2);
});

test("a change of network restarts a request that hangs", async (t) => {
  const { loop, attempts } = startLoop(t, { catchUp: hang });
  let report;
  const connectivity = { addEventListener: (listener) => (report = listener) };
  followConnectivity(connectivity, loop.interrupt);

  report({ type: "wifi", isConnected: true, isInternetReachable: null });
  report({ type: "wifi", isConnected: true, isInternetReachable: true });
  await settle();
  assert.equal(attempts.length, 1);

  report({ type: "cellular", isConnected: true, isInternetReachable: true });
  await settle();
  assert.equal(attempts.length, 2);
});

test("no request is held open in the background, and coming back syncs", async (t) => {
  const waitForNews = t.mock.fn(hang);
  const { loop, attempts, pass } = startLoop(t, { waitForNews });
  await settle();

  loop.setForeground(false);
  await pass(60);
  const polls = waitForNews.mock.calls.map((call) => call.arguments[0].aborted);
  assert.deepEqual(polls, [true]);

  loop.setForeground(true);
  await settle();
  assert.equal(attempts.length, 2);
});
