import assert from "node:assert/strict";
import { test } from "node:test";
import { sleep } from "@gloaming/modules/transport";
import { CARD_CASES } from "../../dev/camera/index.js";
import { assertAddsUp, assertSavedOnce, pathsWith } from "./checks.js";
import { fieldTest, inVirtualTime, plain, withField } from "./field.js";

const MIXED_SIZES = plain({
  files: [1, 90_000, 700_000, 2_500_000].map((size) => ({ size })),
});
const ONE_VIDEO = {
  card: plain({ files: [{ type: "video", size: 10e6 }] }),
  tuning: { bytesPerSecond: 1e6, firstByteMs: 60 },
};

const AWKWARD_CAMERAS = {
  "ignores Range": { honoursRange: false },
  "sends no digest": { sendsDigest: false },
  "allows one connection": { maxConnections: 1, firstByteMs: 1500 },
  "defers every command": { defersCommands: true },
};

for (const [habit, tuning] of Object.entries(AWKWARD_CAMERAS)) {
  fieldTest(
    `a camera that ${habit} gives up all its files`,
    { card: MIXED_SIZES, tuning },
    async (field) => {
      field.camera.addFault({ on: "file", kind: "cut", skip: 3, times: 2 });

      await field.saveAll();

      await assertSavedOnce(field);
    },
  );
}

for (const kind of ["damage", "cut", "stall", "silence", "garbage", "error"]) {
  fieldTest(
    `blocks that meet "${kind}" are fetched again`,
    { card: MIXED_SIZES },
    async (field) => {
      field.camera.addFault({ on: "file", kind, skip: 1, times: 3 });

      await field.saveAll();

      assert.deepEqual(field.camera.describe().faults, []);
      await assertSavedOnce(field);
    },
  );
}

fieldTest(
  "a file that always arrives damaged is never saved, and can be retried",
  { card: MIXED_SIZES },
  async (field) => {
    field.camera.addFault({ on: "file", kind: "damage", times: Infinity });

    const { files, batch } = await field.saveAll();

    assert.equal(batch.failed.length, 4);
    assert.match(batch.failed[0].message, /damaged/);
    assert.deepEqual(field.copies(), []);
    assert.equal(field.downloads.stateOf(files[0]), "failed");

    field.camera.clearFaults();
    field.downloads.retryFailed(field.cameraId);
    await field.untilPhase("finished");
    await assertSavedOnce(field);
  },
);

fieldTest(
  "an unreadable file and a vanished one do not stop the rest",
  { card: plain(CARD_CASES.unreadableFile) },
  async (field) => {
    const { files } = await field.look();
    field.camera.card.remove([3]);

    await field.downloads.add(field.cameraId, files);

    const batch = await field.untilPhase("finished");
    assertAddsUp(batch);
    assert.deepEqual(
      batch.failed.map(({ file, message }) => [file.id, message]),
      [
        [3, "That file is no longer on the card."],
        [2, "The camera could not send this file. It may be damaged."],
      ],
    );
    assert.equal(batch.saved, 1);
  },
);

fieldTest("one long file keeps the link full", ONE_VIDEO, async (field) => {
  await field.queueAll();
  const startedAt = Date.now();

  await field.untilPhase("finished");

  assert.ok(
    Date.now() - startedAt < 10_300,
    "virtual milliseconds for 10 s of bytes",
  );
});

fieldTest(
  "small files keep the link full",
  {
    card: plain({ files: 60, fileBytes: 90_000 }),
    tuning: { bytesPerSecond: 1.5e6, firstByteMs: 60 },
  },
  async (field) => {
    const { files } = await field.look();
    const startedAt = Date.now();

    await field.save(files);

    assert.ok(
      Date.now() - startedAt < 3750,
      "virtual milliseconds for 3.6 s of bytes",
    );
  },
);

fieldTest(
  "a killed app resumes in the middle of a file",
  ONE_VIDEO,
  async (field) => {
    await field.queueAll();
    await field.untilBatch(({ doneBytes }) => doneBytes > 8e6);
    const requestsBefore = field.camera.count("file");

    await field.killAndLaunch();

    await field.untilPhase("finished");
    assert.ok(field.camera.count("file") < requestsBefore * 1.4);
    await assertSavedOnce(field);
  },
);

fieldTest(
  "a part of another version of the file is thrown away",
  ONE_VIDEO,
  async (field) => {
    await field.queueAll();
    await field.untilBatch(({ doneBytes }) => doneBytes > 1e6);
    await field.sdCard.stop();
    const [versionPath] = pathsWith(field, ".version");
    await field.files.write(versionPath, '"older"');
    await field.files.write(versionPath.replace(".version", ""), "other bytes");

    await field.launch();

    await field.untilPhase("finished");
    await assertSavedOnce(field);
  },
);

test("a kill at any step of a save neither loses the file nor adds it to the gallery twice", async () => {
  const card = plain({ files: [{ size: 600_000 }] });

  async function wasSavedBefore(steps, field) {
    await field.queueAll();
    field.dieAfter(steps);
    await sleep(1000);
    const wasSaved =
      field.downloads.store.getState().batches[0].saved === 1 &&
      pathsWith(field, "/kept/").length === 0;
    await field.killAndLaunch();

    assert.equal((await field.untilPhase("finished")).saved, 1);
    assert.ok(field.album.length <= 1);
    const bytes = await field.camera.card.bytesOf(field.camera.card.files[0]);
    assert.ok(field.copies()[0].bytes.equals(bytes));
    return wasSaved;
  }

  const killAfter = (steps) =>
    inVirtualTime(() =>
      withField({ card }, (field) => wasSavedBefore(steps, field)),
    );
  let steps = 0;
  while (!(await killAfter(steps))) steps += 1;
  assert.ok(steps > 8);
});
