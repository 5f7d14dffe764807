// Random stories of a download queue. `SEED=7 node test/sd-card/stories.js` tells others.
import assert from "node:assert/strict";
import { sleep } from "@gloaming/modules/transport";
import fc from "fast-check";
import { until } from "../support/phones.js";
import { assertAddsUp } from "./checks.js";
import { inVirtualTime, plain, withField } from "./field.js";
import { MISHAPS } from "./mishaps.js";

const RUNS = 500;
const SEED = Number(process.env.SEED ?? 2027);

const oneBlock = fc.nat(5000);
const severalBlocks = fc.integer({ min: 450_000, max: 600_000 });
const sizes = fc.array(
  fc.oneof({ arbitrary: oneBlock, weight: 4 }, severalBlocks),
  {
    minLength: 1,
    maxLength: 6,
  },
);
const step = fc.record({
  afterMs: fc.nat(400),
  mishap: fc.constantFrom(...Object.keys(MISHAPS)),
  number: fc.nat(255),
});
const story = fc.record({
  cardSizes: fc.tuple(sizes, sizes),
  tuning: fc.record({
    mtu: fc.constant(512),
    maxConnections: fc.integer({ min: 1, max: 3 }),
    firstByteMs: fc.integer({ min: 100, max: 900 }),
  }),
  steps: fc.array(step, { minLength: 3, maxLength: 12 }),
});

async function hasTrueCopy(field, card, storageId, file) {
  const copies = field.copiesOf({ storageId, id: file.id });
  const bytes = await card.bytesOf(file);
  return copies.length > 0 && copies.every((copy) => copy.bytes.equals(bytes));
}

/** Notes, for each file that the phone has the camera delete, whether it held a true copy. */
function watchDeletes(field, card, verdicts) {
  const remove = card.remove.bind(card);
  card.remove = (ids) => {
    verdicts.push(
      ...ids.map((id) =>
        hasTrueCopy(field, card, card.storageId, card.find(id)),
      ),
    );
    remove(ids);
  };
}

async function assertMarksAreTrue(field, card, files) {
  const marked = files.filter(field.sdCard.saved.placeOf);
  for (const { storageId, id } of marked) {
    assert.ok(
      await hasTrueCopy(field, card, storageId, card.find(id)),
      `file ${id} is marked saved`,
    );
  }
  return marked;
}

async function untilQueueRests(field) {
  const isAtRest = ({ phase, problem }) =>
    phase === "finished" || problem?.code === "otherCard";
  const { batches } = await until(field.downloads.store, (state) =>
    state.batches.every(isAtRest),
  );
  batches.forEach(assertAddsUp);
}

/** Once the troubles stop, the queue ends, and one more Save new gets all that is left. */
async function assertRecovers(field, card) {
  field.camera.insertCard(card);
  await field.connect();
  field.downloads.resume(field.cameraId);
  await untilQueueRests(field);
  const { files } = await field.look();
  assert.equal(files.length, card.files.length);
  await assertMarksAreTrue(field, card, files);

  await field.downloads.add(field.cameraId, files);
  await untilQueueRests(field);
  assert.deepEqual(await assertMarksAreTrue(field, card, files), files);
}

async function liveThrough({ cardSizes, steps }, field) {
  const deleteVerdicts = [];
  field.warnedOf = new Set();
  field.cards = cardSizes.map((list) =>
    field.camera.insertCard(plain({ files: list.map((size) => ({ size })) })),
  );
  field.cards.forEach((card) => watchDeletes(field, card, deleteVerdicts));
  await field.queueAll();

  for (const { afterMs, mishap, number } of steps) {
    await sleep(afterMs);
    await MISHAPS[mishap](field, number);
    field.downloads.store.getState().batches.forEach(assertAddsUp);
  }

  field.camera.clearFaults();
  field.failOnceAfter(Infinity);
  field.camera.tune({ firstByteMs: 0 });
  field.phone.set({ freeBytes: 1e9 });
  await field.link.disconnect();
  for (const card of field.cards) await assertRecovers(field, card);

  assert.ok(
    (await Promise.all(deleteVerdicts)).every(Boolean),
    "an unsaved file was deleted",
  );
  // A kill just as the gallery takes a file leaves it in the app too, and the user may insist on moving it.
  const names = field.album
    .map(({ name }) => name)
    .filter((name) => !field.warnedOf.has(name));
  assert.equal(new Set(names).size, names.length, "a file was saved twice");
}

const holds = (told) =>
  inVirtualTime(() =>
    withField({ tuning: told.tuning, seed: SEED }, (field) =>
      liveThrough(told, field),
    ),
  );

await fc.assert(fc.asyncProperty(story, holds), {
  numRuns: RUNS,
  seed: SEED,
  endOnFailure: true,
});
console.log(`${RUNS} stories held.`);
