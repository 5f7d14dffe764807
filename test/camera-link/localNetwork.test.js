import assert from "node:assert/strict";
import { test } from "node:test";
import { LOCAL_NETWORK } from "../../dev/camera/index.js";
import {
  connectedScene,
  downloadEndlessly,
  HOTSPOT,
  networkDetails,
} from "./scenes.js";

const MISTYPED = networkDetails({ ...LOCAL_NETWORK, password: "not-this-one" });
const ONE_CONNECTION = { tuning: { maxConnections: 1 } };

async function onLocalNetwork(t, cameraOptions) {
  const scene = await connectedScene(t, cameraOptions);
  const { link, time, cloud, cameraId } = scene;
  await time.settle(link.changeWifi(networkDetails(LOCAL_NETWORK)));
  await time.settle(link.disconnect());
  const record = () => cloud.store.getState().rows.camera.get(cameraId);
  return { ...scene, record };
}

test("a camera on the local network is reached with Bluetooth off", async (t) => {
  const { link, time, phone, camera, cameraId, state } =
    await onLocalNetwork(t);
  phone.set({ bluetoothOn: false });

  await time.settle(link.connect(cameraId));
  await time.settle(link.takePhoto());

  assert.deepEqual([state().bluetooth, state().wifi], ["off", "connected"]);
  assert.equal(camera.card.files.length, 1);
});

test("losing the local network falls back to Bluetooth", async (t) => {
  const { link, time, camera, cameraId, state } = await onLocalNetwork(t);
  await time.settle(link.connect(cameraId));

  camera.addFault({
    on: "request",
    kind: "silence",
    link: "wifi",
    times: Infinity,
  });
  await time.pass(60_000);

  assert.deepEqual([state().bluetooth, state().wifi], ["connected", "off"]);
});

test("changing WiFi reports a wrong password and keeps the record true", async (t) => {
  const { link, time, cameraId, record } = await onLocalNetwork(t);
  await time.settle(link.connect(cameraId));

  await assert.rejects(time.settle(link.changeWifi(MISTYPED)), {
    code: "wrongPassword",
  });
  assert.equal(record().address, null);

  await time.settle(link.changeWifi(HOTSPOT));
  assert.equal(record().wifiMode, "hotspot");
});

test("a network that turns the camera away points to where that is put right", async (t) => {
  const { link, time } = await connectedScene(t);
  await assert.rejects(time.settle(link.changeWifi(MISTYPED)));

  await assert.rejects(time.settle(link.needWifi()), /WiFi in Settings/);
});

test("a camera that is still joining its network keeps its address", async (t) => {
  const { link, time, camera, cameraId, record } = await onLocalNetwork(t, {
    tuning: { networkJoinMs: 20_000 },
  });
  camera.setPower(false);
  camera.setPower(true);

  await time.settle(link.connect(cameraId).then(link.refreshStatus));

  assert.equal(record().address, camera.origin);
});

for (const answers of [1, 2]) {
  test(`Connect takes Bluetooth when the network fails after answer ${answers}`, async (t) => {
    const { link, time, camera, cameraId, state } = await onLocalNetwork(t);
    camera.addFault({
      on: "request",
      kind: "silence",
      link: "wifi",
      skip: answers,
      times: Infinity,
    });

    await time.settle(link.connect(cameraId));

    assert.deepEqual([state().bluetooth, state().error], ["connected", null]);
  });
}

test("a photo does not wait for a download on the camera's only connection", async (t) => {
  const scene = await onLocalNetwork(t, ONE_CONNECTION);
  const { link, time, camera, cameraId } = scene;
  await time.settle(link.connect(cameraId));
  downloadEndlessly(scene);
  await time.pass(100);

  await time.settle(link.takePhoto());

  assert.equal(camera.card.files.length, 1);
});

test("with no way round that download, the photo is refused and not taken later", async (t) => {
  const scene = await onLocalNetwork(t, ONE_CONNECTION);
  const { link, time, camera, cameraId, phone, state } = scene;
  phone.set({ bluetoothOn: false });
  await time.settle(link.connect(cameraId));
  const stopDownload = downloadEndlessly(scene);
  await time.pass(100);

  await assert.rejects(time.settle(link.takePhoto()), /busy sending a file/);
  stopDownload();
  await time.pass(10_000);

  assert.deepEqual([state().wifi, camera.card.files.length], ["connected", 0]);
});
