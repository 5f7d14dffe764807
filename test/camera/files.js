import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { CARD_CASES } from "../../dev/camera/index.js";
import { bodyOf, ownedCamera } from "./client.js";

const idsOf = ({ entries }) => entries.map((entry) => entry._fileId);

async function cameraWithFile(t, file, tuning) {
  const owned = ownedCamera(t, {
    card: { files: [file], drawn: false },
    tuning,
  });
  const [{ fileUrl }] = (await owned.list()).entries;
  return { ...owned, download: (headers) => owned.get(fileUrl, headers) };
}

/** Runs the frozen clock until the promise settles, and says how long that took. */
async function millisecondsFor(t, promise) {
  const startMs = Date.now();
  while (
    (await Promise.race([promise, setImmediate("pending")])) === "pending"
  ) {
    t.mock.timers.tick(1);
  }
  return Date.now() - startMs;
}

test("50,000 files page by id, and their gaps come in one answer", async (t) => {
  const { camera, command, list } = ownedCamera(t, {
    card: CARD_CASES.fiftyThousand,
  });
  const first = await list();
  assert.deepEqual([first.entries.length, first.totalEntries], [200, 50_000]);

  camera.animalWalksBy();
  camera.card.remove([41, 42, 49_799]);
  assert.deepEqual(
    idsOf(await list({ _beforeId: 49_801, entryCount: 2 })),
    [49_800, 49_798],
  );
  assert.deepEqual(idsOf(await list({ _afterId: 50_000 })), [50_001]);
  const { ranges } = await command("_listFileIds");
  assert.deepEqual(ranges, [
    [1, 40],
    [43, 49_798],
    [49_800, 50_001],
  ]);
});

test("a delete is all or nothing, but for locked files", async (t) => {
  const { command, list } = ownedCamera(t, { card: CARD_CASES.lockedFile });
  const [newest, locked, oldest] = (await list()).entries.map(
    (entry) => entry.fileUrl,
  );

  assert.deepEqual(await command("delete", { fileUrls: [newest, locked] }), {
    fileUrls: [locked],
  });
  const refusal = await command("delete", { fileUrls: [newest, oldest] });
  assert.deepEqual(refusal._fileUrls, [newest]);
  await command("takePicture");
  assert.deepEqual(idsOf(await list()), [4, 2, 1]);
});

test("after a format, an old URL cannot reach the new file of that name", async (t) => {
  const { command, get } = ownedCamera(t);
  const old = await command("takePicture");
  await command("_format", { _storageID: old._storageID });
  const fresh = await command("takePicture");

  assert.equal(fresh._entry.name, old._entry.name);
  assert.equal(
    (await command("delete", { fileUrls: [old.fileUrl] })).code,
    "_wrongCard",
  );
  assert.equal((await get(old.fileUrl)).status, 409);
});

test("a URL with another size or time names no file", async (t) => {
  const files = [{ size: 10, takenAtMs: 5500, drawn: false }];
  const { list, get } = ownedCamera(t, { card: { files } });
  const [{ fileUrl }] = (await list()).entries;
  const statusOf = async (query) => (await get(`${fileUrl}?${query}`)).status;

  assert.equal(await statusOf("size=10&time=5"), 200);
  assert.equal(await statusOf("size=11&time=5"), 404);
  assert.equal(await statusOf("size=10&time=6"), 404);
});

test("a range carries its digest, and yields to a stale If-Range", async (t) => {
  const { download } = await cameraWithFile(t, { size: 1000 });
  const whole = await bodyOf(download());
  const part = await download({ Range: "bytes=123-2000" });

  assert.equal(part.headers.get("Content-Range"), "bytes 123-999/1000");
  assert.equal(
    part.headers.get("Content-Digest"),
    `sha-256=:${hash("sha256", whole.subarray(123), "base64")}:`,
  );
  assert.deepEqual(await bodyOf(part), whole.subarray(123));
  assert.deepEqual(
    await bodyOf(download({ Range: "bytes=0-9", "If-Range": '"old"' })),
    whole,
  );
  assert.equal((await download({ Range: "bytes=1000-" })).status, 416);
});

test("the end of a 3 GB video reads the same from any offset", async (t) => {
  const { download } = await cameraWithFile(t, CARD_CASES.hugeVideo.files[0]);
  const longer = await bodyOf(download({ Range: "bytes=2999999000-" }));
  assert.deepEqual(
    await bodyOf(download({ Range: "bytes=-77" })),
    longer.subarray(-77),
  );
});

test("a fault cuts or damages one download, and spares the next", async (t) => {
  const { camera, download } = await cameraWithFile(t, { size: 1000 });
  camera.addFault({ on: "file", kind: "cut" });
  await assert.rejects(bodyOf(download()));
  camera.addFault({ on: "file", kind: "damage" });
  const damaged = await bodyOf(download());
  const sound = await bodyOf(download());
  assert.equal(
    damaged.filter((byte, index) => byte !== sound[index]).length,
    1,
  );
});

test("transfers share the bandwidth, and an idle link saves none up", async (t) => {
  const { camera, download } = await cameraWithFile(t, { size: 200_000 });
  t.mock.timers.enable({ apis: ["setTimeout", "Date"] });
  camera.tune({ bytesPerSecond: 1e6, firstByteMs: 60 });
  const downloads = (count) =>
    Promise.all(Array.from({ length: count }, () => bodyOf(download())));

  assert.equal(await millisecondsFor(t, downloads(3)), 660);
  t.mock.timers.tick(5000);
  assert.equal(await millisecondsFor(t, downloads(1)), 260);
});

test("a request beyond the connection limit waits a second, then is refused", async (t) => {
  const { camera, call, download } = await cameraWithFile(
    t,
    { size: 1000 },
    { maxConnections: 1 },
  );
  t.mock.timers.enable();
  camera.addFault({ on: "file", kind: "stall" });
  await download();
  const asking = call("/osc/state");
  t.mock.timers.tick(1000);
  assert.equal((await asking).status, 503);
});
