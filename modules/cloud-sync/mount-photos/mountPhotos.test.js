import assert from "node:assert/strict";
import { after, test } from "node:test";
import { newCamera } from "../../../test/support/edits.js";
import { signedInPhone, until } from "../../../test/support/phones.js";
import { greenPicture } from "../../../test/support/scenes.js";
import { startTestServer } from "../../../test/support/server.js";
import { createMountPhotos } from "./mountPhotos.js";

const server = await startTestServer();
after(server.close);

const PHOTO = await greenPicture().jpeg().toBuffer();

async function openPhone(t, account) {
  const phone = await signedInPhone(server, { account });
  t.after(() => phone.close());

  function startPhotos() {
    phone.photos = createMountPhotos(phone);
    phone.photos.start();
  }
  startPhotos();

  return Object.assign(phone, {
    place: (cameraId, photo = PHOTO) =>
      phone.photos.addPlacement({ cameraId, lat: 52, lng: 5 }, photo),
    pair: () => phone.cloud.addCamera(newCamera().fields),
    hasFile: async (id) => {
      const path = `documents/${phone.cloud.userId}/mounts/${id}.jpg`;
      return (await phone.platform.files.size(path)) > 0;
    },
    untilSent: (id) =>
      phone.until(({ rows }) => rows.placement.get(id)?.photoUrl),
    async reopen() {
      phone.photos.stop();
      await phone.restart();
      startPhotos();
    },
  });
}

test("a photo saved offline outlives a restart, and is sent on reconnecting", async (t) => {
  const phone = await openPhone(t);
  phone.set({ airplaneMode: true });
  const id = await phone.place(await phone.pair());

  await phone.reopen();
  assert.ok(await phone.photos.uriOf(id));
  assert.equal(phone.photos.countUnsent(), 1);

  phone.set({ airplaneMode: false });
  await phone.untilSent(id);
  assert.equal(phone.photos.countUnsent(), 0);
  assert.ok(await phone.hasFile(id));
});

test("an upload that fails is tried again after the next sync", async (t) => {
  const phone = await openPhone(t);
  const upload = t.mock.method(phone.cloud, "uploadPlacementPhoto");
  upload.mock.mockImplementationOnce(async () => {
    phone.set({ airplaneMode: true });
    throw new Error("The connection dropped.");
  });
  const id = await phone.place(await phone.pair());
  await phone.until(({ status }) => status.phase === "offline");

  phone.set({ airplaneMode: false });
  await phone.untilSent(id);
  assert.equal(upload.mock.callCount(), 2);
});

test("a refused photo stays, says why, and holds up no other", async (t) => {
  const phone = await openPhone(t);
  const cameraId = await phone.pair();
  const refused = await phone.place(cameraId, Buffer.from("moss"));
  await phone.untilSent(await phone.place(cameraId));

  assert.match(
    phone.photos.store.getState().refusals.get(refused),
    /photo|image|picture/,
  );
  assert.ok(await phone.hasFile(refused));
});

test("a full phone saves no placement without its photo", async (t) => {
  const phone = await openPhone(t);
  const cameraId = await phone.pair();
  phone.set({ freeBytes: 0 });

  await assert.rejects(phone.place(cameraId), { code: "storage" });
  assert.deepEqual(phone.rows("placement"), []);
});

test("another phone has the photo before it loses its signal, until the camera goes", async (t) => {
  const first = await openPhone(t);
  const second = await openPhone(t, first.account);
  const cameraId = await first.pair();
  const id = await first.place(cameraId);

  await until(second.photos.store, ({ kept }) => kept.has(id));
  second.set({ airplaneMode: true });
  assert.ok(await second.photos.uriOf(id));

  second.set({ airplaneMode: false });
  await first.cloud.removeCamera(cameraId);
  for (const phone of [first, second]) {
    await until(phone.photos.store, ({ kept }) => kept.size === 0);
    assert.equal(await phone.hasFile(id), false);
  }
});

test("an earlier placement's photo is fetched when it is asked for", async (t) => {
  const first = await openPhone(t);
  const cameraId = await first.pair();
  const id = await first.place(cameraId);
  await first.untilSent(id);
  await first.place(cameraId, null);
  await first.cloud.syncNow();

  const second = await openPhone(t, first.account);
  second.set({ airplaneMode: true });
  await assert.rejects(second.photos.uriOf(id), { code: "offline" });

  second.set({ airplaneMode: false });
  await second.photos.uriOf(id);
  assert.ok(await second.hasFile(id));
});

test("nothing of the photos is left after signing out", async (t) => {
  const phone = await openPhone(t);
  const id = await phone.place(await phone.pair());

  await phone.accounts.signOut();
  await phone.photos.erase();

  const keys = await phone.platform.storage.getAllKeys();
  assert.deepEqual(
    keys.filter((key) => key.includes("mounts")),
    [],
  );
  assert.equal(await phone.hasFile(id), false);
});
