import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createCameraLink } from "@gloaming/modules/camera-link";
import { createCamera } from "../../dev/camera/index.js";
import { connectedScene, downloadEndlessly } from "./scenes.js";

async function onHotspot(t, cameraOptions) {
  const scene = await connectedScene(t, cameraOptions);
  await scene.time.settle(scene.link.needWifi());
  return scene;
}

test("a slow hotspot comes up in visible steps while Bluetooth stays usable", async (t) => {
  const { link, time, camera } = await connectedScene(t, { profile: "field" });
  const phases = new Set();
  link.store.subscribe(({ wifi }) => phases.add(wifi));

  const waking = link.needWifi();
  await time.settle(link.takePhoto());
  assert.equal(camera.describe().wifi.phase, "starting");
  await time.settle(waking);

  assert.deepEqual([...phases], ["waking", "joining", "checking", "connected"]);
});

test("needWifi rejects if the hotspot closes before the join", async (t) => {
  const { link, time, camera } = await connectedScene(t, { profile: "field" });
  const connecting = link.needWifi();
  await time.until(() => camera.describe().wifi.phase === "starting");

  camera.closeHotspot();

  await assert.rejects(time.settle(connecting), /keep Gloaming open/);
});

test("the hotspot is kept open, then put to sleep and left", async (t) => {
  const { link, time, camera, cloud, phone, state } = await connectedScene(t);
  const pauses = t.mock.method(cloud, "setPaused").mock;
  await time.settle(link.needWifi());

  await time.pass(2 * 60_000);
  assert.equal(state().wifi, "connected");
  await time.settle(link.disconnect());

  const { joinedSsid, boundToWifi } = phone.store.getState();
  assert.deepEqual([joinedSsid, boundToWifi], [null, false]);
  assert.equal(camera.describe().wifi.phase, "off");
  assert.deepEqual(
    pauses.calls.flatMap((call) => call.arguments),
    [true, false],
  );
});

test("when the hotspot goes, commands fall back and the phone is unbound", async (t) => {
  const { link, time, camera, phone, state } = await onHotspot(t);

  camera.closeHotspot();
  await time.settle(link.takePhoto());
  await time.pass(5000);

  assert.equal(camera.card.files.length, 1);
  assert.deepEqual([state().bluetooth, state().wifi], ["connected", "off"]);
  assert.equal(state().wifiError.code, "wifiLost");
  assert.equal(phone.store.getState().boundToWifi, false);

  await time.settle(link.needWifi());
  assert.deepEqual([state().wifi, state().wifiError], ["connected", null]);
});

test("one failed request does not cost the WiFi link", async (t) => {
  const { time, camera, state } = await onHotspot(t);

  camera.addFault({ on: "state", kind: "disconnect", link: "wifi" });
  await time.pass(20_000);

  assert.equal(state().wifi, "connected");
});

test("another camera at the same address is neither trusted nor shown a pass", async (t) => {
  const { time, platform, cloud, cameraId, ...scene } = await connectedScene(t);
  await time.settle(scene.link.disconnect());
  const neighbour = createCamera();
  neighbour.joinNetwork();
  const fetch = t.mock.fn((url, options) =>
    neighbour.fetch(neighbour.origin + new URL(url).pathname, options),
  );
  const link = createCameraLink({ platform: { ...platform, fetch }, cloud });
  await time.settle(link.connect(cameraId));

  await assert.rejects(time.settle(link.needWifi()), {
    code: "hotspotUnreachable",
  });
  await time.settle(link.stop());

  assert.ok(neighbour.count("info") > 0);
  assert.ok(
    fetch.mock.calls.every((call) => !call.arguments[1].headers.Authorization),
  );
});

test("a join that works but reports failure is judged by the camera's answer", async (t) => {
  const { link, time, phone, state } = await connectedScene(t);
  phone.set({ wifiJoin: "unconfirmed" });

  await time.settle(link.needWifi());

  assert.equal(state().wifi, "connected");
});

test("where the phone refuses to join, the user can take their time by hand", async (t) => {
  const { link, time, camera, phone, state } = await connectedScene(t);
  phone.set({ permissions: { location: "denied" } });

  const joining = link.needWifi();
  await time.until(() => state().wifi === "manual");
  camera.closeHotspot();
  await time.pass(90_000);
  phone.set({ joinByHand: state().hotspot });
  await time.settle(joining);

  assert.deepEqual([state().wifi, state().hotspot], ["connected", null]);
});

test("waiting for a join by hand ends when the camera is switched off", async (t) => {
  const { link, time, camera, phone, state } = await connectedScene(t);
  phone.set({ wifiJoin: "declined" });
  const joining = Promise.allSettled([link.needWifi()]);
  await time.until(() => state().wifi === "manual");

  camera.setPower(false);
  await time.pass(30_000);

  assert.deepEqual([state().wifi, state().error.code], ["off", "linkLost"]);
  assert.equal(phone.store.getState().boundToWifi, false);
  await joining;
});

test("a hotspot password that another phone's news changes is read again", async (t) => {
  const { link, time, camera, platform, state } = await connectedScene(t);
  const list = camera.signRevocations([{ device: randomUUID() }]);
  const { manager } = platform.wifi;
  const join = manager.connectToProtectedWifiSSID;
  const joins = t.mock.method(manager, "connectToProtectedWifiSSID").mock;
  joins.mockImplementationOnce(async (hotspot) => {
    await join(hotspot);
    await camera.fetch(`${camera.origin}/osc/commands/execute`, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${camera.passFor({ role: "viewer" })}`,
      },
      body: JSON.stringify({
        name: "camera._applyRevocations",
        parameters: { list },
      }),
    });
    return join(hotspot);
  });

  await time.settle(link.needWifi());

  assert.deepEqual([state().wifi, joins.callCount()], ["connected", 2]);
});

test("on the way to WiFi, the link never looks as if it had given up", async (t) => {
  const { link, time, camera, cameraId, state } = await connectedScene(t, {
    profile: "field",
  });
  await time.settle(link.disconnect());
  camera.changeSettings({ videoSeconds: 45 });

  const connecting = link.connect(cameraId).then(link.needWifi);
  await time.until(() => state().bluetooth === "connected");
  const phase = state().wifi;
  await time.settle(connecting);

  assert.equal(phase, "waking");
});

test("keep-alives that a download holds up bring Bluetooth back", async (t) => {
  const scene = await onHotspot(t, { tuning: { maxConnections: 1 } });
  const { time, camera, phone, state } = scene;
  phone.set({ bluetoothOn: false });
  await time.until(() => state().bluetooth === "off");
  phone.set({ bluetoothOn: true });

  downloadEndlessly(scene);
  await time.pass(90_000);

  assert.equal(camera.describe().wifi.phase, "ready");
});
