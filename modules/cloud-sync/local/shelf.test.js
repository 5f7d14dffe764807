import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import createStorage from "../../../dev/stand-ins/storage.js";
import { createShelf } from "./shelf.js";

async function reopen(storage) {
  const shelf = createShelf(storage, "items/");
  const items = await shelf.load(await storage.getAllKeys());
  return { shelf, items };
}

test("after any puts, removes and failed saves, a save stores exactly what is held", async () => {
  const run = fc.record({ from: fc.nat(200), length: fc.nat(80) });
  const step = fc.record({ put: run, remove: run, writesAllowed: fc.nat(4) });
  const idsOf = ({ from, length }) =>
    Array.from({ length }, (_, at) => `id${from + at}`);

  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    const disk = new Map();
    const storage = createStorage(disk);
    const { shelf } = await reopen(storage);
    const expected = new Map();
    let writesLeft;
    disk.set = (key, value) => {
      if (writesLeft-- <= 0) throw new Error("database or disk is full");
      assert.ok(value.length > 1024, "iOS can lose a value this short");
      return Map.prototype.set.call(disk, key, value);
    };

    for (const [round, { put, remove, writesAllowed }] of steps.entries()) {
      for (const id of idsOf(put)) {
        expected.set(id, { id, round });
        shelf.put({ id, round });
      }
      for (const id of idsOf(remove)) {
        expected.delete(id);
        shelf.remove(id);
      }
      writesLeft = writesAllowed;
      await shelf.save().catch(() => {});
    }
    writesLeft = Infinity;
    await shelf.save();

    const { items } = await reopen(storage);
    assert.deepEqual(new Map(items.map((item) => [item.id, item])), expected);
  });
  await fc.assert(property, { seed: 1 });
});

test("changing one item of 10,000 writes one small value", async (t) => {
  const storage = createStorage();
  const { shelf } = await reopen(storage);
  for (let id = 0; id < 10_000; id++) shelf.put({ id });
  await shelf.save();
  const writes = t.mock.method(storage, "multiSet");

  shelf.put({ id: 4321, name: "Oak" });
  await shelf.save();

  const [[, text], ...others] = writes.mock.calls.flatMap(
    (call) => call.arguments[0],
  );
  assert.deepEqual(others, []);
  assert.ok(text.length < 2000);
});

test("a shard that does not parse is never written over", async () => {
  const storage = createStorage(new Map([["items/0", '{"format":1,"val']]));
  const { shelf } = await reopen(storage);

  shelf.put({ id: "new" });
  await shelf.save();

  assert.equal(await storage.getItem("items/0"), '{"format":1,"val');
  assert.deepEqual((await reopen(storage)).items, [{ id: "new" }]);
});
