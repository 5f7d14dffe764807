import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { createTestDatabase } from "../../test/support/database.js";
import { edit } from "../../test/support/edits.js";
import { newFolder } from "../../test/support/folder.js";
import { startStack } from "../stack.js";
import { ensureAccount } from "./accounts.js";
import { seed } from "./index.js";
import { LOGINS } from "./plan.js";

async function newDatabase(t) {
  const { url, drop } = await createTestDatabase();
  t.after(drop);
  return url;
}

/** One run of the dev stack, from start to stop. */
async function run({ cardDir, ...place }, look = () => {}) {
  const stack = await startStack({ ...place, appUrl: "http://localhost" });
  try {
    await seed(stack, { cardDir });
    return await look(stack);
  } finally {
    await stack.close();
  }
}

async function rowsOf(stack, login) {
  const account = await ensureAccount(stack, { email: LOGINS[login] });
  return account.pull();
}

/** The names of the cameras that honour this login's passes. */
async function workingCameras(stack, login = "owner") {
  const rows = await rowsOf(stack, login);
  const honoursPass = ({ id, serial }) => {
    const request = {
      link: "bluetooth",
      path: "/osc/state",
      pass: rows.pass.get(id).token,
    };
    return stack.farm.get(serial).radio.answer(request).status === 200;
  };
  return [...rows.camera.values()]
    .filter(honoursPass)
    .map(({ name }) => name)
    .sort();
}

const ALL_FOUR = ["Alder weir", "Hedgehog gap", "Old beeches", "Top clearing"];

const firstCard = ({ farm }) => farm.get("GL24000417").describe().card;

async function assertEachLoginWorks(stack) {
  assert.deepEqual(await workingCameras(stack), ALL_FOUR);
  assert.deepEqual(await workingCameras(stack, "operator"), [
    "Alder weir",
    "Old beeches",
  ]);
  assert.deepEqual(await workingCameras(stack, "viewer"), [
    "Alder weir",
    "Hedgehog gap",
  ]);
  const unpaired = stack.farm
    .list()
    .filter((camera) => !camera.describe().claimed);
  assert.equal(unpaired.length, 3);
}

async function removeFirstCamera(stack) {
  const owner = await ensureAccount(stack, { email: LOGINS.owner });
  const { camera } = await owner.pull();
  const { id } = [...camera.values()].find(({ name }) => name === ALL_FOUR[0]);
  await owner.push(edit("camera.remove", id));
  return owner;
}

// Seeding an empty database is slow, so each step goes on from the one before.
test("the seed, over many runs of the dev stack", async (t) => {
  const place = {
    databaseUrl: await newDatabase(t),
    dataDir: await newFolder(t),
  };

  await t.test("each login has working cameras, and others wait unpaired", () =>
    run(place, assertEachLoginWorks),
  );

  await t.test(
    "a folder is the first camera's card only while it is asked for",
    async () => {
      const cardDir = await newFolder(t);
      await writeFile(join(cardDir, "CLIP.AVI"), "bytes");

      const folderCard = await run({ ...place, cardDir }, firstCard);
      assert.equal(folderCard.fileCount, 1);
      assert.deepEqual(await run({ ...place, cardDir }, firstCard), folderCard);
      assert.equal((await run(place, firstCard)).fileCount, 2571);
    },
  );

  await t.test("two clones can take turns on one database", async () => {
    const otherClone = { ...place, dataDir: await newFolder(t) };
    assert.deepEqual(await run(otherClone, workingCameras), ALL_FOUR);
    assert.deepEqual(await run(place, workingCameras), ALL_FOUR);
  });

  await t.test("the cameras outlive their database", async () => {
    place.databaseUrl = await newDatabase(t);
    assert.deepEqual(await run(place, workingCameras), ALL_FOUR);
  });

  await t.test(
    "a restart keeps what the user did, and keeps them signed in",
    async () => {
      const { token } = await run(place, removeFirstCamera);

      await run(place, async (stack) => {
        assert.deepEqual(await workingCameras(stack), ALL_FOUR.slice(1));
        assert.equal((await rowsOf(stack, "owner")).site.size, 3);
        const headers = { Authorization: `Bearer ${token}` };
        const response = await fetch(`${stack.apiUrl}/sync`, { headers });
        assert.equal(response.status, 200);
      });
    },
  );
});
