import assert from "node:assert/strict";
import { sleep } from "@gloaming/modules/transport";
import { CARD_CASES } from "../../dev/camera/index.js";
import { assertAddsUp, idsOf, keptPathOf, pathsWith } from "./checks.js";
import { fieldTest, plain } from "./field.js";

const DELETE = "camera.delete";
const cardOf = (files, fileBytes = 1e6) => ({
  card: plain({ files, fileBytes }),
});

fieldTest(
  "deleting 300 files updates the list and the storage figures",
  cardOf(302),
  async (field) => {
    const files = await field.openFiles();
    const progress = [];

    const { deleted, failed } = await field.card.deleteFiles(
      files.slice(1, -1),
      {
        onProgress: (done) => progress.push(done),
      },
    );

    assert.deepEqual(
      [deleted.length, failed, progress],
      [300, [], [128, 256, 300]],
    );
    assert.deepEqual(idsOf(field.card.store.getState().files), [302, 1]);
    assert.equal(field.link.store.getState().status.sdUsedMb, 2);
  },
);

fieldTest(
  "a file that the camera keeps is reported, and the others go",
  { card: plain(CARD_CASES.lockedFile) },
  async (field) => {
    const { deleted, failed } = await field.card.deleteFiles(
      await field.openFiles(),
    );

    assert.deepEqual(idsOf(deleted), [3, 1]);
    assert.deepEqual(
      failed.map(({ file }) => file.id),
      [2],
    );
    assert.match(failed[0].message, /write-protected/);
  },
);

fieldTest(
  "a delete survives a lost reply and a file that has already gone",
  cardOf(4),
  async (field) => {
    const files = await field.openFiles();
    field.camera.card.remove([3]);
    field.camera.addFault({ on: DELETE, kind: "loseReply", skip: 1 });

    const { deleted, failed } = await field.card.deleteFiles(files.slice(0, 3));

    assert.deepEqual([idsOf(deleted), failed], [[4, 3, 2], []]);
    assert.deepEqual(idsOf(field.camera.card.files), [1]);
  },
);

fieldTest(
  "when the link fails part way, each file left is reported",
  cardOf(400),
  async (field) => {
    const files = await field.openFiles();
    field.camera.addFault({
      on: DELETE,
      kind: "silence",
      skip: 1,
      times: Infinity,
    });

    const { deleted, failed } = await field.card.deleteFiles(files);

    assert.deepEqual([deleted.length, failed.length], [128, 272]);
    assert.equal(field.camera.card.files.length, 272);
  },
);

fieldTest(
  "a stale list deletes nothing from another card",
  cardOf(3),
  async (field) => {
    const files = await field.openFiles();
    field.camera.insertCard(plain({ files: 3 }));

    const { failed } = await field.card.deleteFiles(files);

    assert.equal(failed.length, 3);
    assert.equal(field.camera.card.files.length, 3);
  },
);

fieldTest(
  "a viewer's pass deletes and formats nothing",
  { ...cardOf(2), role: "viewer" },
  async (field) => {
    const { failed } = await field.card.deleteFiles(await field.openFiles());

    assert.match(failed[0].message, /role/);
    await assert.rejects(field.card.format(await field.card.describeLoss()), {
      code: "roleTooLow",
    });
    assert.equal(field.camera.card.files.length, 2);
  },
);

fieldTest(
  "someone made a viewer cannot delete, even before the camera has heard",
  cardOf(2),
  async (field) => {
    const files = await field.openFiles();
    const loss = await field.card.describeLoss();

    field.cloud.select.camera = () => ({ role: "viewer" });

    await assert.rejects(field.card.deleteFiles(files), { code: "roleTooLow" });
    await assert.rejects(field.card.format(loss), { code: "roleTooLow" });
  },
);

fieldTest(
  "deleting queued files takes them off the queue",
  cardOf(6),
  async (field) => {
    const files = await field.queueAll();
    field.downloads.pause(field.cameraId);

    await field.card.deleteFiles(files.slice(3));
    field.downloads.resume(field.cameraId);

    const batch = await field.untilPhase("finished");
    assert.deepEqual([batch.saved, batch.cancelled], [3, 3]);
    assertAddsUp(batch);
  },
);

fieldTest(
  "Free up space is sure only of fresh saves and copies in the app",
  cardOf(5),
  async (field) => {
    const [unsaved, fresh, older, kept, lost] = await field.openFiles();
    await field.save([older]);
    field.allowPhotos("denied");
    await field.save([kept, lost]);
    field.allowPhotos("granted");
    await field.link.disconnect();
    await field.connect();
    await field.save([fresh]);
    await field.files.write(keptPathOf(field, lost), "cut short");

    const plan = await field.card.planFreeUp();
    assert.deepEqual([plan.certain, plan.older], [[fresh, kept], [older]]);

    const { failed } = await field.card.freeUp([
      unsaved,
      fresh,
      older,
      kept,
      lost,
    ]);
    assert.deepEqual(
      failed.map(({ file }) => file),
      [unsaved, lost],
    );
    assert.deepEqual(idsOf(field.camera.card.files), [lost.id, unsaved.id]);
  },
);

fieldTest(
  "a format over Bluetooth counts unlisted files as unsaved, and ends the queue",
  cardOf(5),
  async (field) => {
    const { files } = await field.look();
    await field.save(files.slice(0, 2));
    assert.deepEqual(await field.card.describeLoss(files.slice(1)), {
      count: 4,
      unsavedCount: 3,
    });
    await field.link.dropWifi();
    await field.downloads.add(field.cameraId, files);
    field.camera.animalWalksBy();

    const loss = await field.card.describeLoss();
    await field.card.format(loss);

    assert.deepEqual([loss.count, loss.unsavedCount], [6, 4]);
    assert.deepEqual(field.camera.card.files, []);
    assert.deepEqual((await field.look()).files, []);
    assert.equal((await field.untilPhase("finished")).cancelled, 3);
    assert.deepEqual(pathsWith(field, "/indexes/"), []);
  },
);

fieldTest(
  "a card swapped in after the question is not formatted",
  cardOf(1),
  async (field) => {
    const loss = await field.card.describeLoss();
    field.camera.insertCard(plain({ files: 9 }));
    await field.link.refreshStatus();

    await assert.rejects(field.card.format(loss), { code: "wrongCard" });
    assert.equal(field.camera.card.files.length, 9);
  },
);

fieldTest(
  "a card whose listing fails can still be formatted",
  cardOf(2, 100),
  async (field) => {
    await field.saveAll();
    field.camera.addFault({
      on: "camera.listFiles",
      kind: "error",
      times: Infinity,
    });

    const loss = await field.card.describeLoss();
    await field.card.format(loss);

    assert.equal(loss.isLowerBound, true);
    assert.deepEqual(field.camera.card.files, []);
  },
);

fieldTest(
  "opening a card while describeLoss lists it causes no error",
  { profile: "field", card: plain({ files: 2000, fileBytes: 100 }) },
  async (field) => {
    const { files } = await field.look();
    await field.save([files[0]]);
    const errors = [];
    field.card.store.subscribe(({ error }) => error && errors.push(error));
    // The card's own listing waits for this thumbnail while describeLoss reads the last page.
    field.camera.addFault({ on: "thumb", kind: "late", delayMs: 5000 });

    const lossPromise = field.card.describeLoss();
    await sleep(300);
    field.card.open();
    await field.sdCard.pictures.load(field.cameraId, files[1], "thumb", {});
    await lossPromise;
    await sleep(1000);

    assert.deepEqual(errors, []);
  },
);

fieldTest(
  "describeLoss stops listing when its signal aborts",
  { profile: "field", card: plain({ files: 2000, fileBytes: 100 }) },
  async (field) => {
    const { files } = await field.look();
    await field.save([files[0]]);
    const controller = new AbortController();

    const lossPromise = field.card.describeLoss(null, controller.signal);
    await sleep(1000);
    controller.abort();

    assert.equal((await lossPromise).isLowerBound, true);
  },
);
