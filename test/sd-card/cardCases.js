import assert from "node:assert/strict";
import { test } from "node:test";
import { hasUnsetClock } from "@gloaming/modules/sd-card";
import exifr from "exifr";
import { readBytes } from "../../dev/camera/card/content.js";
import { CARD_CASES } from "../../dev/camera/index.js";
import { assertSavedOnce, idsOf } from "./checks.js";
import { fieldTest, plain, withField } from "./field.js";

const withCase = (name) => ({ card: plain(CARD_CASES[name]) });

for (const name of [
  "sameNameInTwoFolders",
  "counterRollover",
  "burstInOneSecond",
  "strayFiles",
  "hostileNames",
]) {
  fieldTest(
    `${name}: every file is listed in order and saved under a plain name of its own`,
    withCase(name),
    async (field) => {
      const { files } = await field.saveAll();

      assert.deepEqual(idsOf(files), idsOf(field.camera.card.files).reverse());
      await assertSavedOnce(field);
      assert.equal(field.album.length, files.length);
      for (const copy of field.album) {
        assert.match(
          copy.name,
          /^Heron-bend_[\d-]{10}_[\d-]{8}_\w+-\d+-\d+\.jpg$/,
        );
      }
    },
  );
}

fieldTest(
  "the same name on two cameras and after a format is three files",
  { card: plain({ files: [{}] }) },
  async (field) => {
    const { name, size, takenAtMs } = field.camera.card.files[0];
    await field.saveAll();

    field.camera.card.wipe();
    field.camera.card.add({ name, size, takenAtMs });
    await field.saveAll();
    await assertSavedOnce(field);

    const other = await field.addCamera(
      plain({ files: [{ name, size, takenAtMs }] }),
    );
    await field.connect(other.cameraId);
    await field.saveAll(other.cameraId);

    await assertSavedOnce(field, other.camera.card);
    assert.equal(new Set(field.album.map((copy) => copy.name)).size, 3);
  },
);

fieldTest(
  "files taken after the clock went back to 1970 are new, and come first",
  { card: plain({ files: 5 }) },
  async (field) => {
    await field.look();
    field.camera.resetClock();
    field.camera.animalWalksBy();

    const { files, newAfterId } = await field.look();

    assert.ok(hasUnsetClock(files[0]));
    assert.deepEqual(
      files.filter(({ id }) => id > newAfterId),
      [files[0]],
    );
  },
);

fieldTest(
  "an hour that happens twice keeps its wall clock and its order",
  withCase("daylightSaving"),
  async (field) => {
    const { files } = await field.saveAll();

    assert.deepEqual(
      files.map(({ takenAt }) => takenAt.slice(11)),
      ["02:30:00+01:00", "02:10:00+01:00", "02:50:00+02:00", "02:30:00+02:00"],
    );
    assert.equal(files[0].takenMs - files[3].takenMs, 3_600_000);
    await assertSavedOnce(field);
  },
);

fieldTest(
  "empty and truncated files are saved as they are",
  withCase("emptyAndTruncated"),
  async (field) => {
    const { batch } = await field.saveAll();

    assert.deepEqual([batch.saved, batch.keptInApp], [5, 1]);
    await assertSavedOnce(field);
  },
);

fieldTest(
  "each extension is kept, and what the gallery refuses stays in the app",
  withCase("mixedExtensions"),
  async (field) => {
    const extensionsOf = (copies) =>
      copies.map(({ name }) => name.split(".")[1]).sort();

    await field.saveAll();

    assert.deepEqual(extensionsOf(field.album), ["jpg", "jpg", "mov", "mp4"]);
    assert.equal(extensionsOf(field.copies())[0], "avi");
    await assertSavedOnce(field);
  },
);

fieldTest(
  "a missing thumbnail is asked for once, and its file can still be saved",
  withCase("missingThumbnail"),
  async (field) => {
    const { files } = await field.saveAll();
    const load = () =>
      field.sdCard.pictures.load(field.cameraId, files[1], "thumb");

    await assert.rejects(load(), { code: "noPicture" });
    await assert.rejects(load(), { code: "noPicture" });

    assert.equal(field.camera.count("thumb"), 1);
    await assertSavedOnce(field);
  },
);

test("bytes after a JPEG's end marker are kept", () =>
  withField({ card: CARD_CASES.bytesAfterEndMarker }, async (field) => {
    await field.saveAll();
    await assertSavedOnce(field);
  }));

test("a rotated photo keeps its EXIF orientation", () =>
  withField({ card: CARD_CASES.exifRotation }, async (field) => {
    const { files } = await field.saveAll();

    const [copy] = field.copiesOf(files.find(({ id }) => id === 2));
    assert.equal(await exifr.orientation(copy.bytes), 6);
    await assertSavedOnce(field);
  }));

fieldTest(
  "a 3 GB video resumes at an offset beyond 31 bits",
  withCase("hugeVideo"),
  async (field) => {
    const { card } = field.camera;
    field.camera.tune({ bytesPerSecond: 1.5e6 });
    await field.queueAll();
    await field.untilBatch(({ doneBytes }) => doneBytes > 1e6);
    field.downloads.pause(field.cameraId);
    await field.sdCard.stop();

    // The disk claims the first 2,999 MB without holding them.
    const skipped = 2999e6;
    const { size } = field.files;
    const partPath = [...field.disk.keys()].find((path) =>
      path.endsWith(".part"),
    );
    await field.files.write(partPath, "");
    field.files.size = async (path) =>
      path === partPath ? skipped + (await size(path)) : size(path);
    await field.launch();
    field.downloads.resume(field.cameraId);
    await field.untilPhase("finished");

    const ending = await readBytes(card.files[0], skipped, 3e9);
    assert.ok(field.album[0].bytes.equals(ending));
  },
);
