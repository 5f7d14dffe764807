import assert from "node:assert/strict";
import { test } from "node:test";
import { shouldToggleBluetooth } from "@gloaming/modules/camera-link";
import { LOCAL_NETWORK } from "../../dev/camera/index.js";
import {
  besideCamera,
  expectNothingLeft,
  HOTSPOT,
  networkDetails,
  pairingUser,
} from "./scenes.js";

const CODE = "481516";
const WRONG_CODE = "000000";

async function pairingScene(t, cameraOptions) {
  const scene = await besideCamera({ code: CODE, ...cameraOptions });
  const user = pairingUser(scene);
  t.after(() => scene.time.settle(user.pairing.close()).finally(scene.close));
  const records = () => [...scene.cloud.store.getState().rows.camera.values()];
  return { ...scene, user, records };
}

async function reachCode(user) {
  await user.search();
  return user.choose();
}

for (const profile of ["quick", "field"]) {
  test(`a ${profile} camera pairs offline, through the states in order`, async (t) => {
    const { user, records, link, time } = await pairingScene(t, {
      profile,
      batteryPct: 82,
    });
    const states = new Set();
    user.pairing.store.subscribe(({ state }) => states.add(state));

    const { cameraId } = await user.pair();

    assert.equal(
      [...states].join(" "),
      "idle scanning connecting authenticating provisioning done",
    );
    assert.equal(records()[0].lastStatus.batteryPct, 82);
    await time.settle(link.connect(cameraId));
    assert.equal(link.store.getState().bluetooth, "connected");
  });
}

test("a scan fails after 15 s, and the second failure suggests toggling Bluetooth", async (t) => {
  const { user, camera } = await pairingScene(t);
  camera.setPower(false);
  const startedAt = Date.now();

  const first = await user.search();
  assert.equal(Date.now() - startedAt, 15_000);
  assert.equal(first.error.code, "cameraNotFound");

  assert.equal(shouldToggleBluetooth(first), false);
  assert.equal(shouldToggleBluetooth(await user.search()), true);
});

test("a silent step fails after 10 s", async (t) => {
  const { user, camera } = await pairingScene(t);
  await reachCode(user);
  camera.addFault({ on: "request", kind: "silence", times: Infinity });
  const startedAt = Date.now();

  const { state, error } = await user.enterCode();

  assert.deepEqual([state, error.code], ["failed", "timeout"]);
  assert.equal(Date.now() - startedAt, 10_000);
});

test("the system's pairing dialog does not use up a step's time", async (t) => {
  const { user, camera, link, time } = await pairingScene(t);
  await user.search();
  camera.addFault({ on: "write", kind: "late", delayMs: 20_000 });

  const connecting = user.pairing.choose(camera.describe().serial);
  await time.pass(1000);
  link.setForeground(false);
  await time.pass(18_000);
  link.setForeground(true);
  await time.settle(connecting);

  assert.equal(user.session().state, "authenticating");
});

test("a link that drops while the user types is opened again", async (t) => {
  const { user, camera, time } = await pairingScene(t);
  await reachCode(user);

  await time.pass(5 * 60_000);
  camera.dropLinks("bluetooth");
  await time.pass(1000);

  assert.equal((await user.enterCode()).state, "provisioning");
});

test("impatient retries outlast Android's limit on scans", async (t) => {
  const { user } = await pairingScene(t);
  for (let retry = 0; retry < 12; retry += 1) {
    assert.equal((await user.search()).cameras.length, 1);
  }
});

test("switching Bluetooth on carries on by itself", async (t) => {
  const { user, phone, time } = await pairingScene(t);
  phone.set({ bluetoothOn: false });
  assert.equal((await user.search()).error.code, "bluetoothOff");

  phone.set({ bluetoothOn: true });

  await time.until(() => user.session().cameras.length === 1);
});

for (const [count, step] of ["choose", "enterCode", "chooseWifi"].entries()) {
  test(`Bluetooth going off before ${step} is named, and its return starts again`, async (t) => {
    const { user, phone, time } = await pairingScene(t);
    await user.search();
    for (const earlier of ["choose", "enterCode"].slice(0, count))
      await user[earlier]();

    phone.set({ bluetoothOn: false });
    await time.pass(100);
    assert.equal((await user[step]()).error.code, "bluetoothOff");
    phone.set({ bluetoothOn: true });

    await time.until(() => user.session().state === "scanning");
  });
}

test("five wrong codes block entry for 60 s, and Retry does not lift it", async (t) => {
  const { user, camera, time } = await pairingScene(t);
  await reachCode(user);
  for (const triesLeft of [4, 3, 2, 1]) {
    await assert.rejects(user.enterCode(WRONG_CODE), { triesLeft });
  }
  await assert.rejects(user.enterCode(WRONG_CODE), { code: "lockedOut" });
  const blockedUntil = Date.now() + 60_000;

  assert.equal((await reachCode(user)).blockedUntil, blockedUntil);
  await time.pass(blockedUntil - Date.now() - 1);
  await assert.rejects(user.enterCode(), { code: "lockedOut" });
  assert.equal(camera.count("camera._checkCode"), 5);

  await time.pass(1);
  assert.equal((await user.enterCode()).state, "provisioning");
});

test("a slow answer to one wrong code costs one try", async (t) => {
  const { user, camera } = await pairingScene(t);
  await reachCode(user);
  camera.addFault({ on: "camera._checkCode", kind: "late", delayMs: 8000 });

  await assert.rejects(user.enterCode(WRONG_CODE), { triesLeft: 4 });

  assert.equal(camera.count("camera._checkCode"), 1);
});

test("a wrong WiFi password is asked for again, and stored nowhere", async (t) => {
  const { user, records, platform } = await pairingScene(t);
  await reachCode(user);
  await user.enterCode();

  const mistyped = networkDetails({
    ...LOCAL_NETWORK,
    password: "not-this-one",
  });
  await assert.rejects(user.chooseWifi(mistyped), { code: "wrongPassword" });
  await user.chooseWifi(networkDetails(LOCAL_NETWORK));
  await user.name();

  assert.equal(records()[0].wifiSsid, LOCAL_NETWORK.ssid);
  assert.match(records()[0].address, /^http:/);
  const { storage } = platform;
  const stored = await storage.multiGet(await storage.getAllKeys());
  assert.ok(!String(stored).includes(LOCAL_NETWORK.password));
});

test("a claim that was left half done can be finished offline", async (t) => {
  const scene = await pairingScene(t);
  await reachCode(scene.user);
  await scene.user.enterCode();
  await scene.user.chooseWifi();
  scene.camera.dropLinks();
  await scene.time.settle(scene.user.pairing.close());

  assert.equal((await pairingUser(scene).pair()).state, "done");
  assert.equal(scene.camera.describe().claimNumber, 1);
});

test("stopping before the camera is saved leaves it free for any phone", async (t) => {
  const scene = await pairingScene(t, { profile: "field" });
  await reachCode(scene.user);
  await scene.user.enterCode();
  await scene.user.chooseWifi();

  await scene.time.settle(scene.user.pairing.close());

  assert.equal(scene.camera.describe().claimed, false);
  await expectNothingLeft(scene);
});

test("stopping while the claim's reply is pending clears the claim", async (t) => {
  const { user, camera, time } = await pairingScene(t, { profile: "field" });
  await reachCode(user);
  await user.enterCode();
  user.pairing.submitWifi(HOTSPOT);
  await time.until(() => camera.describe().claimed);

  assert.deepEqual(await time.settle(user.pairing.close()), []);
  assert.equal(camera.describe().claimed, false);
});

/** Leaves the session in `failed`, with the camera claimed and not saved. */
async function failAfterClaim({ user, camera }) {
  await reachCode(user);
  await user.enterCode();
  camera.addFault({ on: "camera._claim", kind: "loseReply" });
  assert.equal((await user.chooseWifi()).state, "failed");
  assert.equal(camera.describe().claimed, true);
}

test("stopping after the code clears the claim of an earlier attempt", async (t) => {
  const { user, camera, time } = await pairingScene(t);
  await failAfterClaim({ user, camera });
  await reachCode(user);
  await user.enterCode();

  assert.deepEqual(await time.settle(user.pairing.close()), []);
  assert.equal(camera.describe().claimed, false);
});

test("stopping reports a claim that it cannot clear, also after Retry", async (t) => {
  const { user, camera, time } = await pairingScene(t);
  await failAfterClaim({ user, camera });
  await user.search();

  assert.deepEqual(await time.settle(user.pairing.close()), [camera.name]);
});

test("a completed pairing reports no unsaved claim", async (t) => {
  const { user, time } = await pairingScene(t);
  await user.pair();

  assert.deepEqual(await time.settle(user.pairing.close()), []);
});

test("stopping never clears a claim that is saved, or being saved", async (t) => {
  const { user, time, camera } = await pairingScene(t);
  await reachCode(user);
  await user.enterCode();
  await user.chooseWifi();
  await time.settle(Promise.all([user.name(), user.pairing.close()]));

  await reachCode(user);
  await user.enterCode();
  await user.chooseWifi();
  await time.settle(user.pairing.close());

  const { claimed, claimNumber } = camera.describe();
  assert.deepEqual([claimed, claimNumber], [true, 1]);
});

test("pairing one's own camera again keeps its record and its claim", async (t) => {
  const { user, camera, records } = await pairingScene(t);
  const first = await user.pair();

  const second = await user.pair();

  assert.equal(second.cameraId, first.cameraId);
  assert.equal(records().length, 1);
  assert.equal(camera.count("camera._claim"), 1);
});

test("offline, someone else's claim is left alone", async (t) => {
  const { user, camera } = await pairingScene(t);
  camera.claim();

  assert.equal((await user.pair()).error.code, "ownerUnknown");
  assert.equal(camera.count("camera._claim"), 0);
});
