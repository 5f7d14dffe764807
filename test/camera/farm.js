import assert from "node:assert/strict";
import { once } from "node:events";
import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import sharp from "sharp";
import { WebSocket } from "ws";
import { readFolderCard, startFarm } from "../../dev/camera/index.js";
import { newFolder } from "../support/folder.js";
import { bodyOf, overWifi, ownedCamera } from "./client.js";

test("a camera comes back from a restart as it was left", async (t) => {
  const dataDir = await newFolder(t);
  const first = await startFarm({ dataDir });
  const camera = await first.add({ model: "Wren HD", card: { files: 500 } });
  const { pass } = camera.claim();
  camera.joinNetwork();
  camera.changeSettings({ photoMp: 8 });
  camera.animalWalksBy();
  camera.card.remove([7, camera.animalWalksBy().id]);
  await first.close();

  const second = await startFarm({ dataDir });
  const restarted = second.get(camera.serial);
  const files = JSON.stringify(restarted.card.files);
  const photo = await overWifi(restarted, pass).command("takePicture");
  await second.close();

  assert.equal(files, JSON.stringify(camera.card.files));
  assert.deepEqual(
    [photo._storageID, photo._entry._fileId],
    [camera.card.storageId, 503],
  );
  assert.deepEqual(
    [restarted.name, restarted.code],
    [camera.name, camera.code],
  );
  assert.equal(restarted.describe().settings.photoMp, 8);
});

test("a scan over the socket hears only cameras that are on and near", async (t) => {
  const farm = await startFarm({
    cameras: [{}, { area: "far" }, { area: "near" }],
  });
  t.after(farm.close);
  const [switchedOff, , near] = farm.list();
  switchedOff.setPower(false);

  const socket = new WebSocket(`${farm.airUrl}?area=near`);
  await once(socket, "open");
  socket.send(JSON.stringify({ type: "scan" }));
  const [firstHeard] = await once(socket, "message");
  assert.equal(JSON.parse(firstHeard).localName, near.name);
});

test("a browser may keep its preflight, and read the range headers", async (t) => {
  const farm = await startFarm();
  t.after(farm.close);
  const { origin } = await farm.add();
  const { headers } = await fetch(origin, {
    method: "OPTIONS",
    headers: { Origin: "http://localhost:8081" },
  });
  assert.equal(headers.get("Access-Control-Max-Age"), "7200");
  assert.match(
    headers.get("Access-Control-Expose-Headers"),
    /Content-Digest,Content-Range,ETag/,
  );
});

test("a command is parsed as JSON whatever its Content-Type", async (t) => {
  const farm = await startFarm();
  t.after(farm.close);
  const camera = await farm.add();
  const { pass } = camera.claim();
  camera.joinNetwork();

  const response = await fetch(`${camera.origin}/osc/commands/execute`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${pass}`,
      "Content-Type": "application/x-www-form-urlencoded",
    },
    body: JSON.stringify({ name: "camera._keepAlive" }),
  });
  assert.equal((await response.json()).state, "done");
});

test("a folder serves as a card, and is never changed", async (t) => {
  const folder = await newFolder(t);
  const photo = await sharp({
    create: { width: 800, height: 600, channels: 3, background: "green" },
  })
    .withExif({ IFD2: { DateTimeOriginal: "2021:04:25 06:43:10" } })
    .jpeg()
    .toBuffer();
  const contents = {
    "a.jpg": photo,
    "b.JPG": "not a picture",
    "c.txt": "notes",
  };
  for (const [name, bytes] of Object.entries(contents))
    await writeFile(join(folder, name), bytes);

  const { camera, command, get, list } = ownedCamera(t, {
    card: await readFolderCard(folder),
  });
  const { entries, totalEntries } = await list();
  const [broken, sound] = entries;
  assert.equal(totalEntries, 2);
  assert.equal(sound.dateTimeZone, "2021:04:25 06:43:10+00:00");
  assert.deepEqual(await bodyOf(get(sound.fileUrl)), photo);
  assert.equal(
    (await sharp(await bodyOf(get(`${sound.fileUrl}?type=thumb`))).metadata())
      .width,
    400,
  );
  assert.equal((await get(`${broken.fileUrl}?type=thumb`)).status, 404);

  await command("delete", { fileUrls: [sound.fileUrl] });
  await command("_format", { _storageID: camera.card.storageId });
  assert.deepEqual(await readdir(folder), Object.keys(contents));
});
