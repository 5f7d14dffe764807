import assert from "node:assert/strict";
import { sleep } from "@gloaming/modules/transport";
import { until } from "../support/phones.js";
import { assertSavedOnce, pathsWith } from "./checks.js";
import { fieldTest, plain } from "./field.js";

const THREE = { card: plain({ files: 3 }) };
const bytesAt = (field, uri) => field.disk.get(uri.replace("memory:", ""));

fieldTest(
  "a picture is fetched once, and shows after a restart with no link",
  THREE,
  async (field) => {
    const { files } = await field.look();
    const load = (file) =>
      field.sdCard.pictures.load(field.cameraId, file, "thumb");

    const [uri] = await Promise.all([load(files[0]), load(files[0])]);
    assert.equal(field.sdCard.pictures.peek(files[0], "thumb"), uri);
    await field.link.disconnect();
    await field.killAndLaunch();

    assert.equal(await load(files[0]), uri);
    assert.equal(field.camera.count("thumb"), 1);
    await assert.rejects(load(files[1]), { code: "wifiNeeded" });
  },
);

fieldTest(
  "thumbnails scrolled past never reach the camera",
  { card: plain({ files: 60 }), tuning: { firstByteMs: 60 } },
  async (field) => {
    const { files } = await field.look();
    const tiles = Array.from({ length: 50 }, () => new AbortController());
    const load = (file, options) =>
      field.sdCard.pictures.load(field.cameraId, file, "thumb", options);
    const passed = tiles.map((tile, place) => load(files[place], tile));

    await passed[0];
    tiles.forEach((tile) => tile.abort());
    await Promise.allSettled(passed);
    await Promise.all(files.slice(50).map((file) => load(file)));

    assert.ok(field.camera.count("thumb") <= 16);
  },
);

fieldTest(
  "a cut, garbled or purged thumbnail is fetched again",
  THREE,
  async (field) => {
    const { files } = await field.look();
    const load = () =>
      field.sdCard.pictures.load(field.cameraId, files[0], "thumb");
    const whole = bytesAt(field, await load());

    await field.files.removeFolder("cache");
    field.camera.addFault({ on: "thumb", kind: "cut" });
    field.camera.addFault({ on: "thumb", kind: "garbage" });

    assert.deepEqual(bytesAt(field, await load()), whole);
  },
);

fieldTest(
  "a picture opened in full is shared and saved without fetching it again",
  THREE,
  async (field) => {
    const { sdCard, cameraId, camera } = field;
    const [file] = (await field.look()).files;

    const uri = await sdCard.original(cameraId, file);
    assert.equal(sdCard.saved.placeOf(file), null);
    await sdCard.share(cameraId, [file]);
    await field.downloads.add(cameraId, [file]);
    await field.untilPhase("finished");

    assert.equal(camera.count("file"), 1);
    assert.deepEqual(field.album, [
      {
        name: field.phone.store.getState().shared[0],
        bytes: bytesAt(field, uri),
      },
    ]);
    await assertSavedOnce(field, camera.card, [camera.card.find(file.id)]);
  },
);

fieldTest(
  "a video plays from the camera, with seeking and without the pass",
  { card: plain({ files: [{ type: "video" }] }) },
  async (field) => {
    const [video] = (await field.look()).files;

    const { uri } = await field.sdCard.videoSource(field.cameraId, video);

    const response = await field.camera.fetch(uri, {
      headers: { Range: "bytes=1000-1009" },
    });
    assert.equal(response.status, 206);
    assert.equal((await response.arrayBuffer()).byteLength, 10);
  },
);

fieldTest(
  "files kept in the app move to the gallery once it is allowed",
  THREE,
  async (field) => {
    const kept = await field.keepAllInApp();
    const { saved } = field.sdCard;
    assert.equal(
      (await saved.moveToGallery(kept)).failed[0].code,
      "galleryDenied",
    );
    assert.equal(saved.placeOf(kept[0]), "app");

    field.allowPhotos("granted");
    await Promise.all([saved.moveToGallery(kept), saved.moveToGallery(kept)]);

    assert.deepEqual(saved.store.getState().kept, []);
    assert.equal(saved.placeOf(kept[0]), "gallery");
    await assertSavedOnce(field);
  },
);

fieldTest(
  "a kept file that is deleted is no longer saved",
  THREE,
  async (field) => {
    const [copy] = await field.keepAllInApp();

    await field.sdCard.saved.remove([copy]);
    await field.killAndLaunch();

    assert.equal(field.sdCard.saved.placeOf(copy), null);
    assert.deepEqual(field.copiesOf(copy), []);
  },
);

fieldTest(
  "kept files outlive the cache, the card and the camera",
  THREE,
  async (field) => {
    const { cameraId } = field;
    const [copy] = await field.keepAllInApp();
    await field.sdCard.pictures.load(cameraId, copy, "thumb");
    await field.sdCard.share(cameraId, [copy]);
    await until(
      field.sdCard.pictures.store,
      ({ cacheBytes }) => cacheBytes > copy.sizeBytes,
    );

    await field.sdCard.pictures.clear();
    assert.equal(field.sdCard.pictures.store.getState().cacheBytes, 0);
    assert.deepEqual(pathsWith(field, "cache/"), []);
    await field.link.disconnect();
    await field.loseCamera(cameraId);
    await field.killAndLaunch();

    const { saved, pictures } = field.sdCard;
    assert.equal(saved.store.getState().kept.length, 3);
    assert.equal(
      await pictures.load(cameraId, copy, "thumb"),
      await saved.uriOf(copy),
    );
    await field.sdCard.share(cameraId, saved.store.getState().kept);
    assert.equal(field.phone.store.getState().shared.length, 3);
    await assertSavedOnce(field);
  },
);

fieldTest(
  "a camera that goes takes its index, pictures and queue along",
  THREE,
  async (field) => {
    const { sdCard, cameraId } = field;
    const { files } = await field.look();
    await sdCard.pictures.load(cameraId, files[0], "preview");
    await sdCard.original(cameraId, files[0]);
    await field.link.disconnect();
    await field.downloads.add(cameraId, files);

    await field.loseCamera(cameraId);

    for (const trace of [files[0].storageId, cameraId]) {
      assert.deepEqual(pathsWith(field, trace), []);
    }
    assert.equal(sdCard.summaries.store.getState().byCamera.size, 0);
    assert.deepEqual(field.downloads.store.getState().batches, []);
  },
);

fieldTest(
  "erasing an account leaves nothing, even in the middle of a download",
  { ...THREE, tuning: { bytesPerSecond: 20_000 } },
  async (field) => {
    await field.queueAll();
    await field.untilBatch(({ doneBytes }) => doneBytes > 0);

    await field.sdCard.erase();
    await field.link.takePhoto();

    assert.deepEqual([...field.disk.keys()], []);
  },
);

fieldTest(
  "a picture that the phone purged is not offered at the next look",
  THREE,
  async (field) => {
    const { pictures } = field.sdCard;
    const [file] = (await field.look()).files;
    await pictures.load(field.cameraId, file, "thumb");

    await field.files.removeFolder("cache");
    await field.openFiles();

    assert.equal(pictures.peek(file, "thumb"), null);
  },
);

for (const [title, handOver] of Object.entries({
  saved: (field) => field.queueAll(),
  async moved(field) {
    const kept = await field.keepAllInApp();
    field.allowPhotos("granted");
    await field.sdCard.saved.moveToGallery(kept);
  },
})) {
  fieldTest(
    `a file ${title} just before a kill goes to the gallery again only after a warning`,
    { card: plain({ files: 1 }) },
    async (field) => {
      field.onGallerySave = () => field.dieAfter(0);
      await handOver(field);
      await sleep(1000);
      field.onGallerySave = null;
      await field.killAndLaunch();
      const { saved } = field.sdCard;
      const { kept } = saved.store.getState();

      const { failed } = await saved.moveToGallery(kept);

      assert.equal(field.album.length, 1);
      assert.equal(failed[0].code, "mayBeInGallery");
      assert.deepEqual((await saved.moveToGallery(kept)).moved, kept);
    },
  );
}

fieldTest(
  "a hand-over that was recorded before a kill is finished at the next launch",
  { card: plain({ files: 1 }) },
  async (field) => {
    field.onGallerySave = () => field.dieAfter(1);
    await field.saveAll();

    await field.killAndLaunch();

    await assertSavedOnce(field);
  },
);

fieldTest(
  "saved marks leave with their files, so years of saves do not pile up",
  THREE,
  async (field) => {
    const { files } = await field.saveAll();
    const places = () => files.map(field.sdCard.saved.placeOf);

    await field.card.freeUp([files[0]]);
    field.camera.card.remove([files[1].id]);
    await field.look();
    assert.deepEqual(places(), [null, null, "gallery"]);

    await field.card.format(await field.card.describeLoss());
    assert.deepEqual(pathsWith(field, "/marks/"), []);
  },
);
