import assert from "node:assert/strict";
import { until } from "../support/phones.js";
import { idsOf, pathsWith } from "./checks.js";
import { fieldTest, plain } from "./field.js";

const LIST = "camera.listFiles";
const cardOf = (files, tuning) => ({ card: plain({ files }), tuning });

const assertMatchesCard = ({ files }, { camera }) =>
  assert.deepEqual(idsOf(files), idsOf(camera.card.files).reverse());

const untilSummary = ({ sdCard, cameraId }, predicate) =>
  until(sdCard.summaries.store, ({ byCamera }) =>
    predicate(byCamera.get(cameraId) ?? {}),
  );

fieldTest(
  "the newest files show first, and the list is redrawn ever less often",
  cardOf(2000, { pageSize: 20 }),
  async (field) => {
    const lengths = new Set();
    field.card.store.subscribe(({ files }) => lengths.add(files.length));

    const state = await field.look();

    assertMatchesCard(state, field);
    assert.equal(state.complete, true);
    assert.equal([...lengths][1], 20);
    assert.ok(lengths.size < 25, `${lengths.size} lists for 100 pages`);
  },
);

fieldTest(
  "older pages wait for the thumbnails on screen",
  cardOf(5000, { firstByteMs: 60 }),
  async ({ card, sdCard, camera, cameraId }) => {
    const close = card.open();
    const { files } = await until(card.store, (now) => now.files.length > 0);
    const before = camera.count(LIST);

    const load = (file) => sdCard.pictures.load(cameraId, file, "thumb");
    await Promise.all(files.slice(0, 30).map(load));

    const pagesMeanwhile = camera.count(LIST) - before;
    assert.ok(pagesMeanwhile <= 2, `${pagesMeanwhile} pages`);
    await until(card.store, (now) => now.complete);
    close();
  },
);

fieldTest(
  "after a restart, one request finds what is new",
  cardOf(1000),
  async (field) => {
    await field.look();
    await field.killAndLaunch();
    for (let shot = 0; shot < 20; shot += 1) field.camera.animalWalksBy();
    const before = field.camera.count(LIST);

    const state = await field.look();

    assert.equal(field.camera.count(LIST) - before, 1);
    assert.equal(state.newAfterId, 1000);
    assertMatchesCard(state, field);
  },
);

fieldTest(
  "files that someone else deleted go, even when as many were added",
  cardOf(500),
  async (field) => {
    await field.look();
    field.camera.card.remove([1, 250, 500]);
    for (let shot = 0; shot < 3; shot += 1) field.camera.animalWalksBy();

    assertMatchesCard(await field.look(), field);
  },
);

fieldTest(
  "every second file of 12,000 being deleted is noticed",
  cardOf(12_000),
  async (field) => {
    await field.look();
    const { card } = field.camera;
    card.remove(idsOf(card.files).filter((id) => id % 2));

    assertMatchesCard(await field.look(), field);
  },
);

fieldTest(
  "a capture and a delete during the listing lose and double nothing",
  cardOf(100, { pageSize: 7 }),
  async (field) => {
    function run() {
      field.camera.animalWalksBy();
      field.camera.card.remove([99, 3]);
    }
    field.camera.addFault({ on: LIST, kind: "run", skip: 4, run });

    assertMatchesCard(await field.look(), field);
    assert.equal(field.camera.card.files.length, 99);
  },
);

fieldTest(
  "a listing that broke off goes on where it was",
  cardOf(1000),
  async (field) => {
    await untilSummary(field, ({ latest }) => latest);
    field.camera.addFault({
      on: LIST,
      kind: "garbage",
      skip: 3,
      times: Infinity,
    });
    const broken = await field.look();
    assert.deepEqual(
      [broken.error.code, broken.complete, broken.files.length],
      ["network", false, 600],
    );

    field.camera.clearFaults();
    await field.killAndLaunch();
    const before = field.camera.count(LIST);

    assertMatchesCard(await field.look(), field);
    assert.equal(field.camera.count(LIST) - before, 3);
  },
);

fieldTest(
  "an open card follows captures, an empty slot and another card by itself",
  cardOf(3),
  async (field) => {
    const { camera, card } = field;
    card.open();
    const { files: before } = await until(
      card.store,
      ({ complete }) => complete,
    );

    camera.animalWalksBy();
    const { files } = await until(
      card.store,
      (state) => state.files.length === 4,
    );
    assert.equal(files[1], before[0]);

    camera.ejectCard();
    assert.deepEqual(
      (await until(card.store, ({ noCard }) => noCard)).files,
      [],
    );

    const { storageId } = camera.insertCard(plain({ files: 2 }));
    const swapped = await until(
      card.store,
      (state) => state.files.length === 2,
    );
    assert.equal(swapped.storageId, storageId);
  },
);

fieldTest(
  "a card swapped during the listing is never mixed with the first",
  cardOf(1000),
  async (field) => {
    const run = () => field.camera.insertCard(plain({ files: 900 }));
    field.camera.addFault({ on: LIST, kind: "run", skip: 3, run });

    const state = await field.look();

    assertMatchesCard(state, field);
    assert.ok(
      state.files.every(
        (file) => file.storageId === field.camera.card.storageId,
      ),
    );
  },
);

fieldTest(
  "with no link, the index and saved marks still show, with their age",
  cardOf(3),
  async (field) => {
    const { files } = await field.saveAll();
    await field.link.disconnect();
    await field.killAndLaunch();

    const state = await field.look();

    assert.deepEqual(state.files, files);
    assert.ok(Date.parse(state.listedAt) <= Date.now());
    assert.equal(field.sdCard.saved.placeOf(files[0]), "gallery");
  },
);

fieldTest(
  "the new count follows the card on either link, and a look zeroes it",
  cardOf(30),
  async (field) => {
    await untilSummary(
      field,
      ({ newCount, latest }) => newCount === 30 && latest?.id === 30,
    );
    await field.look();
    await untilSummary(field, ({ newCount }) => newCount === 0);

    await field.link.dropWifi();
    for (let shot = 0; shot < 3; shot += 1) field.camera.animalWalksBy();
    await untilSummary(field, ({ newCount }) => newCount === 3);

    field.camera.card.remove([32]);
    await field.connect();
    await untilSummary(
      field,
      ({ newCount, latest }) => newCount === 2 && latest.id === 33,
    );
  },
);

fieldTest(
  "markSeen without WiFi keeps unlisted files in newCount",
  cardOf(2),
  async (field) => {
    await field.openFiles();
    await field.link.dropWifi();
    field.camera.animalWalksBy();
    await untilSummary(field, ({ newCount }) => newCount === 3);

    field.card.markSeen();

    const { byCamera } = field.sdCard.summaries.store.getState();
    assert.equal(byCamera.get(field.cameraId).newCount, 1);
  },
);

fieldTest(
  "a launch gives the latest file without reading any index",
  cardOf(30),
  async (field) => {
    await field.look();
    const read = [];
    const { readText } = field.files;
    field.files.readText = (path) => read.push(path) && readText(path);

    await field.killAndLaunch();

    await untilSummary(field, ({ latest }) => latest?.id === 30);
    assert.deepEqual(
      read.filter((path) => /indexes|marks/.test(path)),
      [],
    );
  },
);

fieldTest(
  "indexes of cards formatted long ago do not pile up",
  cardOf(1),
  async (field) => {
    for (let format = 0; format < 8; format += 1) {
      field.camera.card.wipe();
      field.camera.animalWalksBy();
      await field.look();
    }

    assert.equal(pathsWith(field, ".opening.").length, 4);
  },
);

fieldTest("a full phone can still browse", cardOf(300), async (field) => {
  field.phone.set({ freeBytes: 0 });

  assertMatchesCard(await field.look(), field);
});
