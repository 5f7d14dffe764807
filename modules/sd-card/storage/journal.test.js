import assert from "node:assert/strict";
import { test } from "node:test";
import { nodeStandIns } from "../../../dev/stand-ins/node.js";
import { createPhone } from "../../../dev/stand-ins/phone.js";
import { createJournal } from "./journal.js";

const PATH = "documents/animals.jsonl";

function setUp() {
  const phone = createPhone();
  const { files } = nodeStandIns(phone);
  async function open() {
    const journal = createJournal(files, PATH);
    await journal.load();
    return journal;
  }
  const stored = async () => Object.fromEntries((await open()).entries);
  return { phone, files, open, stored };
}

test("the first format opens", async () => {
  const { files, stored } = setUp();

  await files.write(
    PATH,
    '\n{"format":1,"changes":[["fox",1],["owl",2],["fox",null]]}',
  );

  assert.deepEqual(await stored(), { owl: 2 });
});

test("a line torn at any byte costs only its own change", async () => {
  const { files, open, stored } = setUp();
  const journal = await open();
  await journal.set("fox", 1);
  const safeSize = await files.size(PATH);
  await journal.set("hérisson", 2);
  const bytes = await files.readBytes(PATH);

  for (let size = safeSize; size < bytes.length; size += 1) {
    await files.write(PATH, bytes.subarray(0, size));
    await (await open()).set("owl", 3);
    assert.deepEqual(await stored(), { fox: 1, owl: 3 });
  }
});

test("a change that could not be written goes with the next", async () => {
  const { phone, open, stored } = setUp();
  const journal = await open();

  phone.set({ freeBytes: 0 });
  await assert.rejects(journal.set("fox", 1));
  phone.set({ freeBytes: 1e6 });
  await journal.set("owl", 2);

  assert.deepEqual(await stored(), { fox: 1, owl: 2 });
});

test("stale changes are dropped, even if a kill interrupts that", async () => {
  const { files, open, stored } = setUp();
  const journal = await open();
  await journal.change(
    Array.from({ length: 2000 }, (_, visits) => ["fox", visits]),
  );
  const { move } = files;

  files.move = (from, to) => files.remove(to).then(assert.fail);
  await assert.rejects(open());
  files.move = move;

  assert.deepEqual(await stored(), { fox: 1999 });
  assert.ok((await files.size(PATH)) < 100);
});

test("a later format is refused and left as it is", async () => {
  const { files } = setUp();
  await files.write(PATH, '{"format":2}');

  await assert.rejects(createJournal(files, PATH).load(), {
    code: "newerFormat",
  });

  assert.equal(await files.readText(PATH), '{"format":2}');
});
