import assert from "node:assert/strict";
import { test } from "node:test";
import { overBluetooth, ownedCamera } from "./client.js";

test("a capture whose reply was lost is not taken again on the other link", async (t) => {
  const { camera, pass, command } = ownedCamera(t);
  camera.addFault({ on: "camera.takePicture", kind: "loseReply" });
  await assert.rejects(command("takePicture", {}, "tap"));

  const bluetooth = await overBluetooth(camera, pass);
  const { _entry } = await bluetooth.command("takePicture", {}, "tap");
  assert.deepEqual(
    camera.card.files.map(({ id }) => id),
    [_entry._fileId],
  );
});

test("a full card and a missing card each refuse a capture", async (t) => {
  const { camera, command } = ownedCamera(t);
  camera.card.fill();
  assert.equal((await command("takePicture")).code, "_cardFull");
  camera.ejectCard();
  assert.equal((await command("startCapture")).code, "_noCard");
});

test("a recording blocks a format, and is kept when the power goes", async (t) => {
  t.mock.timers.enable();
  const { camera, command } = ownedCamera(t);
  await command("startCapture");
  const { code } = await command("_format", {
    _storageID: camera.card.storageId,
  });
  assert.equal(code, "disabledCommand");

  t.mock.timers.tick(42_000);
  camera.setPower(false);
  assert.equal(camera.card.files[0].seconds, 42);
});

test("an animal sets off only a camera that is on and armed", (t) => {
  t.mock.timers.enable({ now: new Date(2027, 0, 4, 12) });
  const { camera } = ownedCamera(t);
  camera.changeSettings({
    schedule: [{ days: [1], start: "13:00", end: "14:00" }],
  });
  assert.throws(camera.animalWalksBy, /schedule/);
  t.mock.timers.tick(3_600_000);
  assert.equal(camera.animalWalksBy().id, 1);
  camera.setPower(false);
  assert.throws(camera.animalWalksBy, /switched off/);
});

test("a refused setting changes nothing, and says why", async (t) => {
  const { camera, command } = ownedCamera(t);
  const set = (options, _ifVersion) =>
    command("setOptions", { options, _ifVersion });
  assert.deepEqual(await set({ _resolution: "4k" }), { _settingsVersion: 2 });
  const { settings } = camera.describe();

  assert.match(
    (await set({ _photoMp: 8, _videoSeconds: 61 })).message,
    /4K for at most 60/,
  );
  assert.equal((await set({ _photoMp: 8 }, 1)).code, "_versionConflict");
  assert.deepEqual(await set({ _resolution: "4k" }), { _settingsVersion: 2 });
  assert.deepEqual(camera.describe().settings, settings);
});

test("the smaller model refuses what it does not list", async (t) => {
  const { command } = ownedCamera(t, { model: "Wren HD" });
  const { options } = await command("getOptions", {
    optionNames: ["_resolutionSupport"],
  });
  assert.deepEqual(options._resolutionSupport, ["720p", "1080p"]);
  const { message } = await command("setOptions", {
    options: { _resolution: "2k" },
  });
  assert.equal(message, "This camera cannot do 2K.");
});

test("the clock keeps its zone, and drifts from when it was set", async (t) => {
  t.mock.timers.enable();
  const { command } = ownedCamera(t, { tuning: { clockDriftPpm: 100 } });
  await command("setOptions", {
    options: { dateTimeZone: "2027:01:07 06:43:10-03:30" },
  });
  t.mock.timers.tick(24 * 3_600_000);
  const { _entry } = await command("takePicture");
  assert.equal(_entry.dateTimeZone, "2027:01:08 06:43:18-03:30");
});
