import assert from "node:assert/strict";
import { test } from "node:test";
import { connectedScene, FAULT_KINDS } from "./scenes.js";

test("status, photos and recording work over Bluetooth alone", async (t) => {
  const { link, time, camera, state } = await connectedScene(t, {
    batteryPct: 64,
    tuning: { defersCommands: true },
  });
  assert.equal(state().status.batteryPct, 64);

  await time.settle(link.takePhoto());
  await time.settle(link.startRecording());
  assert.equal(state().status.recording, true);
  await time.pass(5000);
  await time.settle(link.stopRecording());

  assert.deepEqual(
    camera.card.files.map(({ type }) => type),
    ["image", "video"],
  );
  assert.deepEqual([state().status.fileCount, state().wifi], [2, "off"]);
});

test("a photo is confirmed before the status refresh that follows it", async (t) => {
  const { link, time, camera, state } = await connectedScene(t);
  camera.addFault({ on: "state", kind: "late", delayMs: 1000 });

  await time.settle(link.takePhoto());
  assert.equal(state().status.fileCount, 0);

  await time.pass(1000);
  assert.equal(state().status.fileCount, 1);
});

test("a recording's start is told on the phone's clock", async (t) => {
  const { link, time, camera, state } = await connectedScene(t);
  camera.resetClock();

  await time.settle(link.startRecording());

  assert.ok(Math.abs(state().status.recordingSince - Date.now()) < 1000);
});

for (const kind of FAULT_KINDS) {
  test(`a double tap takes one photo, despite a fault: ${kind}`, async (t) => {
    const { link, time, camera } = await connectedScene(t);
    camera.addFault({ on: "camera.takePicture", kind, delayMs: 12_000 });

    await time.settle(Promise.all([link.takePhoto(), link.takePhoto()]));
    await time.pass(15_000);

    assert.equal(camera.card.files.length, 1);
  });
}

test("a full card and a missing one each have their own message", async (t) => {
  const { link, time, camera, state } = await connectedScene(t);

  camera.card.fill();
  await assert.rejects(time.settle(link.takePhoto()), /card is full/);
  assert.equal(state().status.cardState, "full");

  camera.ejectCard();
  await assert.rejects(time.settle(link.startRecording()), /no SD card/);
  assert.equal(state().status.cardState, "missing");
});

test("changes on the camera reach the screen and the camera's record", async (t) => {
  const { time, camera, cloud, cameraId, state } = await connectedScene(t);

  camera.setBattery(12);
  camera.changeSettings({ videoSeconds: 45 });
  await time.pass(5000);

  const { rows } = cloud.store.getState();
  assert.equal(state().status.batteryPct, 12);
  assert.equal(rows.camera.get(cameraId).lastStatus.batteryPct, 12);
  assert.equal(rows.settings.get(cameraId).videoSeconds, 45);
});

test("a dropped link comes back by itself", async (t) => {
  const { time, camera, air, state } = await connectedScene(t);

  camera.dropLinks("bluetooth");
  await time.pass(1000);

  assert.deepEqual([state().bluetooth, state().error], ["connected", null]);
  assert.equal(air.usage().connections, 1);
});

const LOSSES = {
  "is switched off": (camera) => camera.setPower(false),
  "stops answering": (camera) =>
    camera.addFault({ on: "request", kind: "silence", times: Infinity }),
};

for (const [loss, cause] of Object.entries(LOSSES)) {
  test(`a camera that ${loss} is noticed, and Connect works afterwards`, async (t) => {
    const { link, time, camera, cameraId, state } = await connectedScene(t);

    cause(camera);
    await time.pass(60_000);
    assert.deepEqual(
      [state().bluetooth, state().error.code],
      ["off", "linkLost"],
    );

    camera.clearFaults();
    camera.setPower(true);
    await time.settle(link.connect(cameraId));
    assert.deepEqual([state().bluetooth, state().error], ["connected", null]);
  });
}

test("the link outlasts a change of screen and closes after the last", async (t) => {
  const { link, time, air, cameraId, state } = await connectedScene(t);
  link.hold("another camera");

  link.hold(cameraId)();
  const release = link.hold(cameraId);
  await time.pass(10_000);
  assert.equal(state().bluetooth, "connected");

  release();
  await time.pass(10_000);
  assert.equal(state().cameraId, null);
  assert.equal(air.usage().connections, 0);
  assert.equal(time.countTimers(), 0);
});

test("leaving at any moment of connecting leaves nothing behind", async (t) => {
  const scene = await connectedScene(t, { profile: "field" });
  const { link, time, air, phone, platform, cameraId, state } = scene;

  for (const afterMs of [0, 300, 900, 2000, 4000, 9000, 30_000, 70_000]) {
    await time.settle(link.disconnect());
    await time.pass(150_000);
    const outcome = Promise.allSettled([
      link.connect(cameraId),
      link.needWifi(),
    ]);
    await time.pass(afterMs);

    await time.settle(Promise.all([link.disconnect(), outcome]));
    await time.pass(1000);

    assert.deepEqual(air.usage(), { scans: 0, connections: 0, joins: 0 });
    assert.equal(platform.bluetooth.countListeners(), 0);
    assert.ok(!phone.store.getState().boundToWifi);
    assert.deepEqual([state().bluetooth, state().wifi], ["off", "off"]);
  }
});

test("a camera that dies as it is being removed still leaves the list", async (t) => {
  const { link, time, camera, cloud, cameraId } = await connectedScene(t);
  camera.addFault({ on: "request", kind: "silence", times: Infinity });

  const wasCleared = await time.settle(link.removeCamera(cameraId));

  assert.equal(wasCleared, false);
  assert.equal(cloud.store.getState().rows.camera.size, 0);
});
