import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { createCameraLink } from "@gloaming/modules/camera-link";
import { createAir, createCamera } from "../../dev/camera/index.js";
import createBluetooth from "../../dev/stand-ins/bluetooth.js";
import { createPhone } from "../../dev/stand-ins/phone.js";
import { startMemoryBackend } from "../memory-backend/index.js";
import { signUp } from "../support/accounts.js";
import { signedInPhone, until } from "../support/phones.js";
import { pairingUser } from "./scenes.js";

let backend;
before(async () => (backend = await startMemoryBackend()));
after(() => backend.close());

/** An unpaired camera, and a way to bring phones to it. */
function newCamera(t) {
  const camera = createCamera();
  const air = createAir([camera]);

  async function arrive(account) {
    const phone = await signedInPhone(backend, {
      account: account ?? (await signUp(backend, { proven: true })),
      platform: { bluetooth: createBluetooth(createPhone({ air })) },
    });
    const link = createCameraLink(phone);
    t.after(() => link.stop().then(phone.close));
    return { ...phone, link, pair: pairingUser({ link, camera }).pair };
  }

  return { camera, arrive };
}

/** The same once its owner has paired it. */
async function ownedCamera(t) {
  const { camera, arrive } = newCamera(t);
  const owner = await arrive();
  const { cameraId } = await owner.pair();
  await owner.cloud.syncNow();

  async function addMember(role) {
    const member = await arrive();
    await owner.cloud.invite(cameraId, { email: member.account.email, role });
    await member.cloud.syncNow();
    await member.cloud.acceptInvite(member.rows("invite")[0].id);
    return member;
  }

  return { camera, cameraId, owner, arrive, addMember };
}

test("another account's camera is refused untouched, even after a reset", async (t) => {
  const { camera, arrive } = await ownedCamera(t);
  const stranger = await arrive();

  const whileClaimed = await stranger.pair();
  camera.pressReset();
  const afterReset = await stranger.pair();

  assert.equal(
    whileClaimed.error.message,
    "This camera belongs to another account. Ask the owner to share it.",
  );
  assert.equal(afterReset.error.code, "serialTaken");
  assert.equal(camera.describe().claimed, false);
});

test("a claim that the server does not know takes the reset button", async (t) => {
  const { camera, cameraId, owner, arrive } = await ownedCamera(t);
  await owner.link.removeCamera(cameraId);
  await owner.cloud.syncNow();
  camera.claim();
  const newcomer = await arrive();

  assert.match((await newcomer.pair()).error.message, /has not synced.*reset/);

  camera.pressReset();
  assert.equal((await newcomer.pair()).state, "done");
});

test("pairing from a second phone fails while a claim is unsaved", async (t) => {
  const { camera, arrive } = newCamera(t);
  const first = await arrive();
  const second = await arrive(first.account);
  camera.addFault({ on: "camera._claim", kind: "loseReply" });
  await first.pair();

  assert.match((await second.pair()).error.message, /Finish adding it there/);

  const { cameraId } = await first.pair();
  await first.cloud.syncNow();
  assert.equal((await second.pair()).cameraId, cameraId);
});

test("a camera removed from afar is released to its next owner", async (t) => {
  const { camera, cameraId, owner, arrive } = await ownedCamera(t);
  await owner.link.removeCamera(cameraId);
  await owner.cloud.syncNow();
  assert.equal(camera.describe().claimed, true);

  const { state } = await (await arrive()).pair();

  assert.deepEqual([state, camera.describe().claimNumber], ["done", 2]);
});

test("removing a connected camera clears its claim and closes the link", async (t) => {
  const { camera, cameraId, owner } = await ownedCamera(t);
  await owner.link.connect(cameraId);
  camera.addFault({ on: "camera._unclaim", kind: "loseReply" });

  await owner.link.removeCamera(cameraId);

  assert.equal(camera.describe().claimed, false);
  assert.deepEqual(owner.rows("camera"), []);
  assert.equal(owner.link.store.getState().cameraId, null);
});

test("the owner's second phone pairs without locking out the first", async (t) => {
  const { cameraId, owner, arrive } = await ownedCamera(t);
  const second = await arrive(owner.account);

  assert.equal((await second.pair()).cameraId, cameraId);

  await assert.doesNotReject(owner.link.connect(cameraId));
});

test("after a reset the owner pairs again, and members get new passes", async (t) => {
  const { camera, cameraId, owner, addMember } = await ownedCamera(t);
  const member = await addMember("viewer");
  camera.pressReset();
  await assert.rejects(owner.link.connect(cameraId), { code: "passInvalid" });

  assert.equal((await owner.pair()).cameraId, cameraId);
  await owner.cloud.syncNow();

  await member.link.connect(cameraId);
  assert.equal(member.link.store.getState().status.claimNumber, 2);
});

test("any member delivers a removal, which ends the removed member's link", async (t) => {
  const { camera, cameraId, owner, addMember } = await ownedCamera(t);
  const removed = await addMember("operator");
  const viewer = await addMember("viewer");
  removed.set({ airplaneMode: true });
  await removed.link.connect(cameraId);
  const { password } = camera.describe().wifi;

  await owner.cloud.removeMember(cameraId, removed.cloud.userId);
  await viewer.cloud.syncNow();
  await viewer.link.connect(cameraId);

  const ended = await until(removed.link.store, ({ error }) => error);
  assert.deepEqual([ended.error.code, ended.bluetooth], ["passRevoked", "off"]);
  assert.notEqual(camera.describe().wifi.password, password);
  await viewer.cloud.syncNow();
  await owner.cloud.syncNow();
  assert.equal(owner.rows("camera")[0].revocationsDelivered, 1);
});

test("a change of role takes hold on a link that is already open", async (t) => {
  const { camera, cameraId, owner, addMember } = await ownedCamera(t);
  const member = await addMember("viewer");
  async function becomes(role) {
    await owner.cloud.changeRole(cameraId, member.cloud.userId, role);
    await member.cloud.syncNow();
    await member.link.refreshStatus();
  }
  await member.link.connect(cameraId);
  await assert.rejects(member.link.takePhoto(), { code: "roleTooLow" });

  await becomes("operator");
  await member.link.takePhoto();
  await becomes("viewer");

  await assert.rejects(member.link.takePhoto(), { code: "roleTooLow" });
  assert.equal(camera.card.files.length, 1);
});

test("a camera paired and removed with no signal can be paired again once there is one", async (t) => {
  const { camera, arrive } = newCamera(t);
  const owner = await arrive();
  owner.cloud.setPaused(true);
  await owner.link.removeCamera((await owner.pair()).cameraId);

  // The signal is back, but sync has not noticed by itself.
  const { syncNow } = owner.cloud;
  t.mock.method(owner.cloud, "syncNow", () => {
    owner.cloud.setPaused(false);
    return syncNow();
  });
  const { state, error } = await owner.pair();

  assert.deepEqual([state, error], ["done", null]);
  assert.equal(camera.describe().claimNumber, 2);
});

test("a link to a camera that was paired offline outlasts its first sync", async (t) => {
  const { camera, arrive } = newCamera(t);
  const owner = await arrive();
  owner.set({ airplaneMode: true });
  const { cameraId } = await owner.pair();
  await owner.link.connect(cameraId);

  owner.set({ airplaneMode: false });
  await owner.cloud.syncNow();
  const second = await arrive(owner.account);
  await second.link.connect(cameraId);
  await Promise.all([owner.link.takePhoto(), second.link.takePhoto()]);

  assert.deepEqual(owner.state().refused, []);
  assert.equal(camera.card.files.length, 2);
});
