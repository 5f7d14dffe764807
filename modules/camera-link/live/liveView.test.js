import assert from "node:assert/strict";
import { test } from "node:test";
import { connectedLink } from "../../../test/support/link.js";
import { startVirtualTime } from "../../../test/support/virtualTime.js";
import { createLiveView } from "./liveView.js";

const HOUR_MS = 3_600_000;

/** Plays the web view's part; the page itself is tried in a browser. */
async function watch(t, camera) {
  const time = startVirtualTime();
  const scene = await time.settle(connectedLink({ sockets: false, camera }));
  const view = createLiveView(scene.link);
  const state = view.store.getState;
  const wait = time.pass;
  t.after(() => {
    view.stop();
    return time.settle(scene.close()).finally(time.stop);
  });

  async function nextPage() {
    await time.until(() => state().page || state().phase === "failed");
    return state().page;
  }
  const post = (message) => state().page.onMessage(JSON.stringify(message));
  const showFrame = (ageMs = 30) =>
    post({ ageMs, bitsPerSecond: 2e6, aspect: 16 / 9 });

  /** Ends every connection in the given way, and counts them until the view gives up. */
  async function countPages(endPage) {
    let pages = 0;
    for (; await nextPage(); pages += 1) await endPage();
    return pages;
  }

  view.start();
  await nextPage();
  return { ...scene, view, state, wait, nextPage, post, showFrame, countPages };
}

test("latency leaves out the camera's clock error", async (t) => {
  const live = await watch(t, { clockOffsetMs: HOUR_MS });
  live.showFrame(40 - HOUR_MS);
  assert.equal(live.state().picture.latencyMs, 40);
});

test("old frames are never called live, and a clock that was set is measured again", async (t) => {
  const live = await watch(t, { clockOffsetMs: HOUR_MS });
  live.camera.setClockOffset(0);
  live.showFrame(55);
  await live.nextPage();
  assert.equal(live.state().phase, "reconnecting");

  live.showFrame(55);
  assert.equal(live.state().picture.latencyMs, 55);
});

test("a frozen picture stops being live, and then the stream is opened again", async (t) => {
  const { state, showFrame, wait, nextPage } = await watch(t);
  const frozen = state().page;
  showFrame();
  await wait(1500);
  assert.equal(state().phase, "late");
  await wait(1600);
  assert.deepEqual([state().phase, state().page], ["reconnecting", null]);

  await nextPage();
  frozen.onMessage(JSON.stringify({ ageMs: 1 }));
  assert.equal(state().phase, "reconnecting");
  showFrame();
  assert.equal(state().phase, "live");
});

const WAYS_TO_FAIL = {
  "ends at once": (live) => live.post({ ended: true }),
  "crashes its page": (live) => live.state().page.onCrash(),
  "never sends a frame": (live) => live.wait(5100),
  "drops after each first frame": (live) => {
    live.showFrame();
    live.post({ ended: true });
  },
};

for (const [story, fail] of Object.entries(WAYS_TO_FAIL)) {
  test(`a stream that ${story} is retried three times`, async (t) => {
    const live = await watch(t);
    assert.equal(await live.countPages(() => fail(live)), 4);

    live.view.start();
    await live.nextPage();
    live.showFrame();
    assert.equal(live.state().phase, "live");
  });
}

test("a stream that has played steadily has all its retries again", async (t) => {
  const live = await watch(t);
  const drop = () => live.post({ ended: true });
  drop();
  await live.nextPage();
  for (let second = 0; second < 5; second += 1) {
    live.showFrame();
    await live.wait(1000);
  }
  assert.equal(await live.countPages(drop), 4);
});

test("stopping closes the page, and nothing opens another", async (t) => {
  const { view, state, showFrame, wait } = await watch(t);
  showFrame();
  view.stop();
  await wait(10_000);
  assert.deepEqual([state().phase, state().page], ["starting", null]);
});
