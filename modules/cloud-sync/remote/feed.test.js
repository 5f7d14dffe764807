import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { createApi } from "./api.js";
import { createFeed } from "./feed.js";

const never = () => new Promise(() => {});

/** How long each of three pulls in a row takes to give up. */
async function secondsToGiveUp(t, fetch) {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const feed = createFeed(createApi({ fetch, apiUrl: "" }));
  const durations = [];
  while (durations.length < 3) {
    let failure;
    let seconds = 0;
    feed.pull({ since: null }).catch((error) => (failure = error));
    await settle();
    while (!failure) {
      t.mock.timers.tick(1000);
      seconds++;
      await settle();
    }
    assert.equal(failure.code, "offline");
    durations.push(seconds);
  }
  return durations;
}

test("a page that is slow to download gets longer each time", async (t) => {
  const slow = async () => ({ ok: true, headers: new Headers(), text: never });
  assert.deepEqual(await secondsToGiveUp(t, slow), [15, 30, 60]);
});

test("a server that never answers is given up on as quickly each time", async (t) => {
  assert.deepEqual(await secondsToGiveUp(t, never), [15, 15, 15]);
});
