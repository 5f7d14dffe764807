import assert from "node:assert/strict";
import { test } from "node:test";
import { cameraUpdate } from "../support/edits.js";
import { goOffline, goOnline, namesOn, usingServer } from "./support.js";

const { phoneWithCamera } = usingServer();

const diskFull = () => Promise.reject(new Error("database or disk is full"));

test("the cursor is never saved ahead of its rows", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  const failing = t.mock.method(phone.platform.storage, "multiSet", diskFull);
  await client.push(cameraUpdate(cameraId, { name: "Ash" }));
  await phone.cloud.syncNow();
  assert.match(phone.state().status.problem, /Free up some space/);

  await phone.close();
  failing.mock.restore();
  await phone.restart();
  await phone.cloud.syncNow();
  assert.deepEqual(namesOn(phone), ["Ash"]);
});

test("an edit that cannot be stored is neither shown nor sent", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  t.mock.method(phone.platform.storage, "multiSet", diskFull, { times: 1 });

  await assert.rejects(phone.cloud.updateCamera(cameraId, { name: "Ash" }), {
    code: "storage",
  });
  await phone.cloud.addSite("Garden");
  await phone.restart();
  await phone.cloud.syncNow();

  assert.deepEqual(namesOn(phone), ["Oak"]);
  assert.equal((await client.pull()).site.size, 1);
});

test("damaged rows are pulled afresh, and the queue is kept", async (t) => {
  const { phone, client } = await phoneWithCamera(t);
  const { storage } = phone.platform;
  goOffline(phone);
  await phone.cloud.addSite("Garden");
  await phone.close();
  const keys = await storage.getAllKeys();
  await storage.setItem(
    keys.find((key) => key.includes("/camera/")),
    '{"format":1,"val',
  );

  await phone.restart();
  await goOnline(phone);

  assert.deepEqual(namesOn(phone), ["Oak"]);
  assert.equal((await client.pull()).site.size, 1);
});

test("a corrupt checkpoint causes a full pull", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  await phone.close();
  await client.push(cameraUpdate(cameraId, { name: "Ash" }));
  await phone.platform.storage.setItem(
    `sync/${client.userId}/checkpoint`,
    '{"format":1,"val',
  );

  await phone.restart();
  await phone.cloud.syncNow();

  assert.deepEqual(namesOn(phone), ["Ash"]);
});

test("storage that cannot be read is reported, and not taken for empty", async (t) => {
  const { phone, cameraId } = await phoneWithCamera(t);
  goOffline(phone);
  await phone.cloud.updateCamera(cameraId, { name: "Ash" });
  const failing = t.mock.method(phone.platform.storage, "multiGet", diskFull);

  await phone.restart();
  assert.equal(phone.state().loadError.code, "storage");
  await assert.rejects(phone.cloud.addSite("Garden"));

  failing.mock.restore();
  await phone.cloud.start();
  assert.deepEqual(namesOn(phone), ["Ash"]);
});
