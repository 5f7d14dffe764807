// Sequences in which the last copy of a file could be lost, or believed in when it is gone.
import assert from "node:assert/strict";
import { sleep } from "@gloaming/modules/transport";
import { Card } from "../../dev/camera/card/card.js";
import { assertSavedOnce, idsOf, keptPathOf, pathsWith } from "./checks.js";
import { fieldTest, plain } from "./field.js";

const cardOf = (files) => ({ card: plain({ files, fileBytes: 100 }) });

fieldTest(
  "a copy that has vanished from app storage counts as unsaved, and is saved anew",
  cardOf(3),
  async (field) => {
    const kept = await field.keepAllInApp();
    await field.files.remove(keptPathOf(field, kept[0]));

    assert.equal((await field.card.describeLoss(kept)).unsavedCount, 1);
    await field.killAndLaunch();
    assert.equal((await field.card.describeLoss()).unsavedCount, 1);
    await field.killAndLaunch();
    await field.look();
    assert.equal(field.sdCard.saved.placeOf(kept[0]), null);

    assert.equal((await field.saveAll()).batch.total, 1);
    await assertSavedOnce(field);
  },
);

fieldTest(
  "a copy that was cut short never reaches the gallery",
  cardOf(1),
  async (field) => {
    const [copy] = await field.keepAllInApp();
    await field.files.write(keptPathOf(field, copy), "cut short");
    field.allowPhotos("granted");

    const { failed } = await field.sdCard.saved.moveToGallery([copy]);

    assert.deepEqual(field.album, []);
    assert.equal(failed[0].code, "copyLost");
  },
);

fieldTest(
  "a copy that cannot be seen for a while is not given up",
  cardOf(1),
  async (field) => {
    const kept = await field.keepAllInApp();
    const path = keptPathOf(field, kept[0]);

    await field.files.move(path, "elsewhere");
    assert.equal((await field.card.describeLoss(kept)).unsavedCount, 1);
    await field.files.move("elsewhere", path);

    assert.equal((await field.card.describeLoss(kept)).unsavedCount, 0);
  },
);

fieldTest(
  "Free up space leaves a file whose copy is deleted while it is at work",
  cardOf(130),
  async (field) => {
    const kept = await field.keepAllInApp();
    const run = () => field.sdCard.saved.remove([kept.at(-1)]);
    field.camera.addFault({ on: "camera.delete", kind: "run", run });

    await field.card.freeUp(kept);

    assert.deepEqual(idsOf(field.camera.card.files), [kept.at(-1).id]);
  },
);

fieldTest(
  "Free up space does not fall back on an older save that nobody ticked",
  cardOf(1),
  async (field) => {
    const { files } = await field.saveAll();
    await field.link.disconnect();
    await field.connect();
    field.allowPhotos("denied");
    await field.save(files, { again: true });
    await field.openFiles();
    const { certain } = await field.card.planFreeUp();

    await field.sdCard.saved.remove(files);
    await field.card.freeUp(certain);

    assert.deepEqual([certain.length, field.camera.card.files.length], [1, 1]);
  },
);

fieldTest(
  "a save that ends after its connection is an older save in the next",
  cardOf(1),
  async (field) => {
    field.onGallerySave = () => field.link.disconnect();
    await field.saveAll();

    await field.connect();
    await field.openFiles();

    assert.deepEqual((await field.card.planFreeUp()).certain, []);
  },
);

fieldTest(
  "a format that was said to lose nothing is refused after a new capture",
  cardOf(2),
  async (field) => {
    await field.saveAll();
    const loss = await field.card.describeLoss();
    field.camera.animalWalksBy();

    await assert.rejects(field.card.format(loss), { code: "newCapture" });

    await field.card.format(await field.card.describeLoss());
    assert.deepEqual(field.camera.card.files, []);
  },
);

/** Saves a card, then swaps in a copy of it that has given the last ids to other files. */
async function swapForCopy(field) {
  const { card } = field.camera;
  const copy = Card.restore(card.snapshot());
  const captureTwice = (on) => [1, 2].forEach(() => on.add({ size: 100 }));
  captureTwice(card);
  const { files } = await field.saveAll();

  await sleep(5000);
  captureTwice(copy);
  field.camera.insertCard(copy);
  return files.slice(0, 2);
}

fieldTest(
  "a copied card gives up no other file under a known id",
  cardOf(2),
  async (field) => {
    const stale = await swapForCopy(field);

    const { failed } = await field.card.freeUp(stale);

    assert.deepEqual([failed.length, field.camera.card.files.length], [2, 4]);
    await assert.rejects(field.sdCard.original(field.cameraId, stale[0]), {
      code: "fileNotFound",
    });
  },
);

fieldTest(
  "a copied card's own files are listed and saved",
  cardOf(2),
  async (field) => {
    await swapForCopy(field);

    await field.saveAll();

    assert.equal(new Set(field.album.map(({ name }) => name)).size, 6);
  },
);

fieldTest(
  "over WiFi, a format counts the unsaved files of a copied card exactly",
  cardOf(2),
  async (field) => {
    await swapForCopy(field);

    const { unsavedCount, isLowerBound } = await field.card.describeLoss();

    assert.equal(unsavedCount, 2);
    assert.ok(!isLowerBound);
  },
);

fieldTest(
  "over Bluetooth, a format gives only a lower bound for a card with saved files",
  cardOf(2),
  async (field) => {
    await swapForCopy(field);
    await field.link.dropWifi();

    const { unsavedCount, isLowerBound } = await field.card.describeLoss();

    assert.deepEqual([unsavedCount, isLowerBound], [0, true]);
  },
);

fieldTest(
  "files that a damaged index has lost count as unsaved, and are listed again",
  { ...cardOf(6), tuning: { pageSize: 2 } },
  async (field) => {
    const { files } = await field.look();
    await field.save(files.filter(({ id }) => id !== 3 && id !== 4));
    const [path] = pathsWith(field, `/indexes/${files[0].storageId}.jsonl`);
    const text = await field.files.readText(path);
    await field.files.write(path, text.replace("[[4,", "\0\0\0\0"));
    await field.killAndLaunch();

    assert.equal((await field.card.describeLoss()).unsavedCount, 2);
    assert.deepEqual((await field.look()).files, files);
  },
);

fieldTest(
  "another account on the phone neither counts on nor erases the first one's copies",
  cardOf(2),
  async (field) => {
    const kept = await field.keepAllInApp();
    await field.sdCard.stop();

    await field.launch("another-user");
    assert.deepEqual(field.sdCard.saved.store.getState().kept, []);
    assert.deepEqual((await field.card.freeUp(kept)).deleted, []);
    await field.sdCard.erase();

    await field.launch();
    assert.deepEqual(field.sdCard.saved.store.getState().kept, kept);
    await assertSavedOnce(field);
  },
);

/** Changes the oldest file, as turning it upright on a computer would. */
function editOnComputer({ camera }) {
  camera.card.files[0].size += 1;
}

fieldTest(
  "a file edited on a computer is not freed, and is saved beside its earlier self",
  cardOf(3),
  async (field) => {
    await field.keepAllInApp();
    const files = await field.openFiles();
    editOnComputer(field);

    assert.deepEqual((await field.card.freeUp(files)).deleted, []);
    await field.saveAll();

    assert.equal(field.copiesOf(files.at(-1)).length, 2);
    await field.card.freeUp((await field.card.planFreeUp()).certain);
    assert.deepEqual(field.camera.card.files, []);
  },
);

fieldTest(
  "a file edited on a computer fails once, and is listed anew at the next look",
  cardOf(3),
  async (field) => {
    await field.look();
    editOnComputer(field);

    assert.equal((await field.saveAll()).batch.failed.length, 1);
    await field.saveAll();

    await assertSavedOnce(field);
  },
);

fieldTest(
  "a format counts a saved file that was edited on a computer as unsaved",
  cardOf(3),
  async (field) => {
    await field.saveAll();
    editOnComputer(field);

    assert.equal((await field.card.describeLoss()).unsavedCount, 1);
  },
);
