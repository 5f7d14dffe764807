import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { createAccounts, createCloud } from "@gloaming/modules/cloud-sync";
import { nodeStandIns } from "../../dev/stand-ins/node.js";
import { createPhone } from "../../dev/stand-ins/phone.js";
import createSecrets from "../../dev/stand-ins/secrets.js";
import createStorage from "../../dev/stand-ins/storage.js";
import { storedText } from "./support.js";

// What the first release leaves on a phone. Never edit it: add a file for each new format.
const FORMAT_1 = JSON.parse(
  readFileSync(new URL("format1.json", import.meta.url)),
);

const asStored = (values) =>
  new Map(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );

const offlinePlatform = ({ storage, secrets }) => ({
  ...nodeStandIns(createPhone()),
  fetch: () => Promise.reject(new Error("fetch failed")),
  storage: createStorage(asStored(storage)),
  secrets: createSecrets(asStored(secrets)),
});

async function launch(t, platform, watch) {
  const accounts = createAccounts(platform);
  await accounts.restore();
  const cloud = createCloud({ platform, accounts });
  if (watch) cloud.store.subscribe(watch);
  t.after(cloud.stop);
  await cloud.start();
  return cloud;
}

test("an update opens the rows, queue and passes that the first release stored", async (t) => {
  const cloud = await launch(t, offlinePlatform(FORMAT_1));

  const { rows, waiting } = cloud.store.getState();
  const [oak, elm] = rows.camera.values();
  const [placement] = rows.placement.values();
  assert.deepEqual(
    [oak.name, elm.name, placement.notes],
    ["Oak", "Elm", "Alder"],
  );
  assert.equal(rows.settings.get(oak.id).resolution, "1080p");
  assert.equal(waiting.length, 2);
  assert.equal(await cloud.passFor(elm.id), "first-pass");
});

test("what a newer release stored is left alone", async (t) => {
  const stored = structuredClone(FORMAT_1);
  const queueKey = Object.keys(stored.storage).find((key) => /queue/.test(key));
  stored.storage[queueKey].format = 99;
  const platform = offlinePlatform(stored);
  const before = await storedText(platform);

  const cloud = await launch(t, platform);

  assert.equal(cloud.store.getState().loadError.code, "updateNeeded");
  assert.equal(await storedText(platform), before);
});

test("the cameras are shown before settings and placements are read", async (t) => {
  let first;

  await launch(t, offlinePlatform(FORMAT_1), (state) => {
    if (state.ready) first ??= state.rows;
  });

  assert.deepEqual([first.camera.size, first.settings.size], [2, 0]);
});

test("a queue longer than Android can read at once comes back whole and in order", async (t) => {
  const platform = offlinePlatform(FORMAT_1);
  const cloud = await launch(t, platform);
  const names = Array.from({ length: 8000 }, (_, at) =>
    `${at}`.padEnd(60, "x"),
  );
  for (const displayName of names) await cloud.updateUser({ displayName });
  await cloud.stop();
  assert.ok((await storedText(platform)).length > 2 * 1024 * 1024);

  const { waiting } = (await launch(t, platform)).store.getState();

  assert.deepEqual(
    waiting.slice(2).map(({ fields }) => fields.displayName),
    names,
  );
});
