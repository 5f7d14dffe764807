import assert from "node:assert/strict";
import { sleep } from "@gloaming/modules/transport";
import { until } from "../support/phones.js";
import { assertAddsUp, assertSavedOnce, pathsWith } from "./checks.js";
import { fieldTest, plain } from "./field.js";

const NEVER = new Promise(() => {});
const SLOW = {
  card: plain({ files: 12, fileBytes: 500_000 }),
  tuning: { bytesPerSecond: 1e6, firstByteMs: 60 },
};

async function startSaving(field) {
  const files = await field.queueAll();
  return { files, batch: await field.untilBatch(({ saved }) => saved >= 2) };
}

async function assertFinishes(field, card) {
  const batch = await field.untilPhase("finished");
  assert.deepEqual([batch.saved, batch.total], [12, 12]);
  await assertSavedOnce(field, card);
  assert.deepEqual(pathsWith(field, ".part"), []);
}

fieldTest(
  "a batch shows its progress, speed and time left",
  SLOW,
  async (field) => {
    const { files, batch } = await startSaving(field);

    assert.equal(batch.totalBytes, 6e6);
    assert.ok(Math.abs(batch.bytesPerSecond - 1e6) < 1e5);
    assert.ok(Math.abs(batch.secondsLeft - (6 - batch.doneBytes / 1e6)) < 1);
    assert.equal(field.downloads.stateOf(batch.active[0]), "saving");
    assert.equal(field.downloads.stateOf(files.at(-1)), "queued");
    await assertFinishes(field);
    assert.equal(field.downloads.stateOf(files[0]), null);
  },
);

fieldTest(
  "the queue holds the link until it has finished",
  SLOW,
  async (field) => {
    await field.queueAll();
    field.releaseLink();

    await assertFinishes(field);
    await until(field.link.store, ({ cameraId }) => cameraId === null);
  },
);

fieldTest(
  "nothing is saved twice unless the user asks",
  SLOW,
  async (field) => {
    const { cameraId, downloads } = field;
    const { files } = await field.look();
    const added = await Promise.all([
      downloads.add(cameraId, files),
      downloads.add(cameraId, files),
    ]);
    assert.deepEqual(added, [12, 0]);
    await assertFinishes(field);
    assert.equal(await downloads.add(cameraId, files), 0);

    await downloads.add(cameraId, [files[0]], { again: true });

    assert.equal((await field.untilPhase("finished")).total, 1);
    assert.equal(field.copiesOf(files[0]).length, 2);
  },
);

fieldTest(
  "a pause stops the traffic and outlasts a restart",
  SLOW,
  async (field) => {
    await startSaving(field);
    field.downloads.pause(field.cameraId);
    await sleep(100);
    const requests = field.camera.count("file");

    await field.killAndLaunch();
    await field.untilPhase("paused");
    await sleep(10_000);
    assert.equal(field.camera.count("file"), requests);

    field.downloads.resume(field.cameraId);
    await assertFinishes(field);
  },
);

fieldTest(
  "cancelling keeps what was saved and leaves no parts",
  SLOW,
  async (field) => {
    await startSaving(field);

    await field.downloads.cancel(field.cameraId);

    const batch = await field.untilPhase("finished");
    assertAddsUp(batch);
    assert.ok(batch.cancelled > 0);
    assert.equal(field.album.length, batch.saved);
    assert.deepEqual(pathsWith(field, ".part"), []);

    await field.downloads.dismiss(field.cameraId);
    await field.killAndLaunch();
    assert.deepEqual(field.downloads.store.getState().batches, []);
  },
);

fieldTest(
  "a hotspot that closes is woken again without a tap",
  SLOW,
  async (field) => {
    await startSaving(field);
    field.releaseLink();

    field.camera.closeHotspot();

    await field.untilPhase("waiting");
    await assertFinishes(field);
  },
);

fieldTest("a camera that falls silent fails no file", SLOW, async (field) => {
  await startSaving(field);

  field.camera.addFault({
    on: "request",
    link: "wifi",
    kind: "silence",
    times: Infinity,
  });

  assert.deepEqual((await field.untilPhase("waiting")).failed, []);
  field.camera.clearFaults();
  await assertFinishes(field);
});

fieldTest(
  "a camera that stays off is let go, and the batch waits for it",
  SLOW,
  async (field) => {
    await startSaving(field);
    field.releaseLink();

    field.camera.setPower(false);
    await until(field.link.store, ({ cameraId }) => cameraId === null);

    field.camera.setPower(true);
    await field.connect();
    await assertFinishes(field);
  },
);

fieldTest(
  "connecting to another camera parks the batch",
  SLOW,
  async (field) => {
    const other = await field.addCamera(null);
    await startSaving(field);

    await field.connect(other.cameraId);
    await sleep(60_000);

    assert.equal((await field.untilPhase("waiting")).problem, null);
    assert.equal(field.link.store.getState().cameraId, other.cameraId);
    await field.connect();
    await assertFinishes(field);
  },
);

fieldTest(
  "a card swapped mid-queue is waited for, and nothing is taken from the other",
  SLOW,
  async (field) => {
    await startSaving(field);
    const { card } = field.camera;

    field.camera.insertCard(SLOW.card);

    const { problem, failed } = await field.untilPhase("waiting");
    assert.deepEqual([problem.code, failed], ["otherCard", []]);
    field.camera.insertCard(card);
    await assertFinishes(field);
    assert.equal(field.album.length, 12);
  },
);

fieldTest(
  "a card moved to another camera carries on there, with its saved marks",
  SLOW,
  async (field) => {
    await startSaving(field);

    const card = field.camera.ejectCard();
    const other = await field.addCamera(card);
    await field.connect(other.cameraId);

    await assertFinishes(field, card);
    const { files } = await field.look(other.cameraId);
    assert.equal(await field.downloads.add(other.cameraId, files), 0);
  },
);

fieldTest(
  "a card emptied on a computer gives none of its new files in place of the old",
  SLOW,
  async (field) => {
    await startSaving(field);
    const { card } = field.camera;
    const earlier = { ...card, bytesOf: card.bytesOf };

    card.wipe();
    earlier.files.forEach(({ name, size }) => card.add({ name, size }));

    assert.equal((await field.untilPhase("waiting")).problem.code, "otherCard");
    await field.downloads.cancel(field.cameraId);
    const saved = earlier.files.filter(
      ({ id }) => field.copiesOf({ ...earlier, id }).length,
    );
    assert.equal(saved.length, (await field.untilPhase("finished")).saved);
    await assertSavedOnce(field, earlier, saved);
  },
);

fieldTest(
  "files that would not fit are refused before any is fetched",
  SLOW,
  async (field) => {
    const { files } = await field.look();
    field.phone.set({ freeBytes: 203e6 });

    const plan = await field.downloads.plan(field.cameraId, files);

    assert.deepEqual([plan.fits, plan.bytes, plan.seconds], [false, 6e6, 4]);
    await assert.rejects(field.queueAll(), { code: "phoneFull" });
    assert.equal(field.camera.count("file"), 0);
  },
);

fieldTest(
  "a phone that fills up pauses the batch, and fails no file",
  SLOW,
  async (field) => {
    await startSaving(field);

    field.phone.set({ freeBytes: 0 });

    assert.equal((await field.untilPhase("paused")).problem.code, "phoneFull");
    await sleep(1000);
    field.phone.set({ freeBytes: 1e9 });
    field.downloads.resume(field.cameraId);
    await assertFinishes(field);
  },
);

fieldTest(
  "a batch whose card has gone says so without WiFi, and after a restart",
  SLOW,
  async (field) => {
    const problem = async () => (await field.untilPhase("waiting")).problem;
    await startSaving(field);
    await field.link.dropWifi();
    assert.equal(await problem(), null);

    field.camera.card.wipe();
    await field.link.refreshStatus();
    assert.match((await problem()).message, /emptied.*cancel/);

    await field.link.disconnect();
    await field.killAndLaunch();
    assert.equal((await problem()).code, "otherCard");
  },
);

fieldTest(
  "a gallery that never answers leaves the file in the app",
  { card: plain({ files: 1 }) },
  async (field) => {
    field.onGallerySave = () => field.link.disconnect().then(() => NEVER);

    assert.equal((await field.saveAll()).batch.keptInApp, 1);
  },
);

fieldTest(
  "a queue that could not be read at launch goes on at the next connection",
  SLOW,
  async (field) => {
    await startSaving(field);
    await field.link.disconnect();
    const { readText } = field.files;
    let isReadable = false;
    field.files.readText = async (path) => {
      assert.ok(isReadable);
      return readText(path);
    };
    await field.killAndLaunch();

    isReadable = true;
    await field.connect();

    await assertFinishes(field);
  },
);

fieldTest(
  "a bad file on a nearly full phone fails alone, and pauses nothing",
  { ...SLOW, card: plain({ files: [{ size: 4e6 }] }) },
  async (field) => {
    await field.queueAll();
    await field.untilBatch(({ doneBytes }) => doneBytes > 2e6);

    field.phone.set({ freeBytes: 203e6 });
    field.camera.addFault({ on: "file", kind: "error", times: Infinity });

    const batch = await field.untilBatch(({ phase }) => phase !== "saving");
    assert.deepEqual([batch.phase, batch.failed.length], ["finished", 1]);
  },
);

fieldTest(
  "a long batch is queued and cancelled a slice at a time, and adds up",
  { card: plain({ files: 2500 }), tuning: { firstByteMs: 1 } },
  async (field) => {
    const { cameraId, downloads } = field;
    const { files } = await field.look();
    const letsScreenDraw = (action) =>
      Promise.race([sleep(0).then(() => true), action().then(() => false)]);

    assert.ok(await letsScreenDraw(() => downloads.add(cameraId, files)));
    await field.untilBatch(({ total }) => total === files.length);
    await sleep(5);
    assert.ok(await letsScreenDraw(() => downloads.cancel(cameraId)));

    const batch = await field.untilPhase("finished");
    assertAddsUp(batch);
    assert.equal(batch.saved, field.album.length);
  },
);

fieldTest(
  "a file that failed in one camera and was saved from another is no longer a failure",
  { card: plain({ files: 1 }) },
  async (field) => {
    field.camera.addFault({ on: "file", kind: "damage", times: Infinity });
    const { files } = await field.saveAll();
    const other = await field.addCamera(field.camera.ejectCard());

    await field.connect(other.cameraId);
    await field.saveAll(other.cameraId);

    assert.equal(field.downloads.stateOf(files[0]), null);
  },
);

const TWO_SMALL_FILES = { card: plain({ files: 2, fileBytes: 100 }) };

fieldTest(
  "dismissing a finished batch does not cancel files that were just added",
  TWO_SMALL_FILES,
  async (field) => {
    const { downloads, cameraId } = field;
    const { files } = await field.look();
    await field.save([files[0]]);

    await Promise.all([
      downloads.add(cameraId, [files[1]]),
      downloads.dismiss(cameraId),
    ]);

    assert.equal(downloads.store.getState().batches.length, 1);
    await field.untilPhase("finished");
    await assertSavedOnce(field);
  },
);

fieldTest(
  "a batch stops counting a file as kept once it is moved to the gallery",
  TWO_SMALL_FILES,
  async (field) => {
    const [copy] = await field.keepAllInApp();
    field.allowPhotos("granted");

    await field.sdCard.saved.moveToGallery([copy]);

    const { saved, keptInApp } = await field.untilPhase("finished");
    assert.deepEqual({ saved, keptInApp }, { saved: 2, keptInApp: 1 });
  },
);

fieldTest(
  "a batch stops counting a file as saved once its kept copy is deleted",
  TWO_SMALL_FILES,
  async (field) => {
    const [copy] = await field.keepAllInApp();

    await field.sdCard.saved.remove([copy]);

    const batch = await field.untilPhase("finished");
    assert.deepEqual([batch.saved, batch.keptInApp], [1, 1]);
    assertAddsUp(batch);
  },
);

fieldTest(
  "a format leaves no failed file to retry",
  { card: plain({ files: [{ size: 100, unreadable: true }] }) },
  async (field) => {
    await field.saveAll();

    await field.card.format(await field.card.describeLoss());

    const { failed, cancelled } = await field.untilPhase("finished");
    assert.deepEqual({ failed, cancelled }, { failed: [], cancelled: 1 });
  },
);
