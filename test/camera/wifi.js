import assert from "node:assert/strict";
import { test } from "node:test";
import { LOCAL_NETWORK } from "../../dev/camera/index.js";
import { newCamera, overBluetooth, overWifi } from "./client.js";

async function sleepingCamera(t, options) {
  t.mock.timers.enable();
  const camera = newCamera(t, options);
  const { pass } = camera.claim();
  const phone = await overBluetooth(camera, pass);
  const join = ({ ssid, password }) =>
    phone.ask({ type: "joinWifi", ssid, password });
  const phase = () => camera.describe().wifi.phase;
  return { camera, phone, join, phase, wifi: overWifi(camera, pass) };
}

test("a field camera's hotspot takes 25 to 60 s, and answers once it is joined", async (t) => {
  const { phone, join, wifi } = await sleepingCamera(t, {
    profile: "field",
    tuning: {
      connectMs: 0,
      firstConnectFailure: 0,
      packetMs: 0,
      firstByteMs: 0,
      bytesPerSecond: null,
    },
  });
  const hotspot = await phone.command("_wakeWifi");
  t.mock.timers.tick(24_999);
  assert.equal((await join(hotspot)).error, "notFound");
  t.mock.timers.tick(35_001);

  assert.equal(
    (await join({ ...hotspot, password: "a guess" })).error,
    "wrongPassword",
  );
  await assert.rejects(wifi.call("/osc/info"), /fetch failed/);
  await join(hotspot);
  assert.equal((await wifi.call("/osc/info")).status, 200);
});

test("only keep-alives hold the hotspot open", async (t) => {
  const { phone, join, phase, wifi } = await sleepingCamera(t);
  await join(await phone.command("_wakeWifi"));
  t.mock.timers.tick(59_000);
  await wifi.command("_keepAlive");
  t.mock.timers.tick(24_000);
  await wifi.call("/osc/state");
  t.mock.timers.tick(1000);
  assert.equal(phase(), "off");
});

test("the hotspot sleeps when the last phone lets go, and says so first", async (t) => {
  const { camera, phone, join, phase, wifi } = await sleepingCamera(t);
  const otherPhone = await overBluetooth(
    camera,
    camera.passFor({ role: "viewer" }),
  );
  await otherPhone.command("_wakeWifi");
  await join(await phone.command("_wakeWifi"));

  await otherPhone.command("_sleepWifi");
  assert.equal(phase(), "ready");
  assert.deepEqual(await wifi.command("_sleepWifi"), {});
  assert.equal(phase(), "off");
});

test("a revocation changes the hotspot's password without dropping the messenger", async (t) => {
  const { camera, phone, join, wifi } = await sleepingCamera(t);
  const before = await phone.command("_wakeWifi");
  await join(before);
  await wifi.command("_applyRevocations", {
    list: camera.signRevocations([{ device: "lost" }]),
  });

  assert.equal((await join(before)).error, "wrongPassword");
  assert.equal(
    (await wifi.call("/osc/state")).body.state._wifi.password,
    undefined,
  );
});

test("it reports afterwards whether it joined a network, and never the password", async (t) => {
  const { phone } = await sleepingCamera(t, {
    tuning: { networkJoinMs: 5000 },
  });
  async function outcomeOf(network) {
    assert.equal(
      (await phone.command("_setWifi", { mode: "network", ...network })).phase,
      "starting",
    );
    t.mock.timers.tick(5000);
    const { phase, error, password } = await phone.command("_getWifi");
    assert.equal(password, null);
    return error ?? phase;
  }

  assert.equal(
    await outcomeOf({ ...LOCAL_NETWORK, ssid: "Next door" }),
    "networkNotFound",
  );
  assert.equal(
    await outcomeOf({ ...LOCAL_NETWORK, password: "mistyped" }),
    "wrongPassword",
  );
  assert.equal(await outcomeOf(LOCAL_NETWORK), "ready");
});
