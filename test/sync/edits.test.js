import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@gloaming/modules/rules";
import { share, signUp } from "../support/accounts.js";
import {
  cameraUpdate,
  settingsReport,
  statusReport,
} from "../support/edits.js";
import {
  goOffline,
  goOnline,
  namesOn,
  pairedCamera,
  SPOT,
  usingServer,
} from "./support.js";

const { backend, openPhone, phoneWithCamera } = usingServer();

test("a change on one phone reaches another open phone by itself", async (t) => {
  const { phone, cameraId } = await phoneWithCamera(t);
  const other = await openPhone(t, { account: phone.account });

  await phone.cloud.updateCamera(cameraId, { name: "Ash" });

  await other.until(({ rows }) => rows.camera.get(cameraId).name !== "Oak");
  assert.deepEqual(namesOn(other), ["Ash"]);
});

test("offline edits survive a restart and are sent when the connection returns", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  goOffline(phone);
  const siteId = await phone.cloud.addSite("  Mill Wood ");
  await phone.cloud.updateCamera(cameraId, { name: "Ash", siteId });
  await phone.cloud.addPlacement({ cameraId, ...SPOT, notes: "By the weir" });

  await phone.restart();
  await phone.until(({ status }) => status.phase === "offline");
  assert.deepEqual(namesOn(phone), ["Ash"]);
  assert.equal(phone.state().waiting.length, 3);
  assert.equal(phone.rows("placement")[0].threeWords, null);

  phone.set({ airplaneMode: false });
  await phone.until(({ status }) => status.phase === "synced");
  const served = await client.pull();
  assert.deepEqual(phone.state().waiting, []);
  assert.equal(served.site.get(siteId).name, "Mill Wood");
  assert.equal(served.camera.get(cameraId).siteId, siteId);
  assert.match(phone.rows("placement")[0].threeWords, /^\w+\.\w+\.\w+$/);
});

test("edits to different fields merge, even from a form that holds both", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  goOffline(phone);
  await client.push(cameraUpdate(cameraId, { name: "Ash" }));
  const siteId = await phone.cloud.addSite("Garden");
  await phone.cloud.updateCamera(cameraId, { name: "Oak", siteId });

  await goOnline(phone);

  const [camera] = phone.rows("camera");
  assert.deepEqual([camera.name, camera.siteId], ["Ash", siteId]);
  assert.deepEqual(phone.state().refused, []);
});

test("a conflict rolls back, keeps what was last typed, and can be applied again", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  goOffline(phone);
  await client.push(cameraUpdate(cameraId, { name: "Ash" }));
  await phone.cloud.updateCamera(cameraId, { name: "Elm" });
  await phone.cloud.updateCamera(cameraId, { name: "Yew" });

  await goOnline(phone);
  await phone.restart();
  const [refusal, ...others] = phone.state().refused;
  assert.deepEqual(namesOn(phone), ["Ash"]);
  assert.deepEqual(
    [refusal.code, refusal.fields],
    ["conflict", { name: "Yew" }],
  );
  assert.deepEqual(others, []);

  await phone.cloud.retryRefused(refusal.id);
  await phone.cloud.syncNow();
  assert.equal((await client.pull()).camera.get(cameraId).name, "Yew");
  assert.deepEqual(phone.state().refused, []);
});

test("a placement refused for a lowered role rolls back and keeps its notes", async (t) => {
  const { phone: owner, client, cameraId } = await phoneWithCamera(t);
  const account = await signUp(backend, { proven: true });
  await share(client, cameraId, account, "operator");
  const member = await openPhone(t, { account });
  goOffline(member);
  await member.cloud.addPlacement({ cameraId, ...SPOT, notes: "Alder" });
  await owner.cloud.changeRole(cameraId, account.userId, "viewer");

  await goOnline(member);

  const [{ code, fields }] = member.state().refused;
  assert.deepEqual([code, fields.notes], ["forbidden", "Alder"]);
  assert.deepEqual(member.rows("placement"), []);
});

test("an edit that the rules forbid is refused at once, and never queued", async (t) => {
  const { phone, cameraId } = await phoneWithCamera(t);
  const siteId = await phone.cloud.addSite("Garden");
  await phone.cloud.updateCamera(cameraId, { siteId });
  await phone.cloud.syncNow();

  await assert.rejects(phone.cloud.removeSite(siteId), { code: "siteInUse" });
  await assert.rejects(phone.cloud.addSite(" "), { code: "invalid" });
  assert.deepEqual(phone.state().waiting, []);
});

test("reports coalesce in the queue and are not counted as waiting", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  const keyCount = async () =>
    (await phone.platform.storage.getAllKeys()).length;
  const keysBefore = await keyCount();
  goOffline(phone);

  await phone.cloud.reportStatus(cameraId, { firmware: "2.0.0" });
  for (let batteryPct = 100; batteryPct >= 0; batteryPct--) {
    const { fields } = statusReport(cameraId, { batteryPct });
    await phone.cloud.reportStatus(cameraId, fields);
  }
  for (const version of [3, 2]) {
    const { fields } = settingsReport(cameraId, { version });
    await phone.cloud.reportSettings(cameraId, fields);
  }
  assert.deepEqual(phone.state().waiting, []);
  assert.equal(await keyCount(), keysBefore + 1);

  await goOnline(phone);
  const served = await client.pull();
  const { firmware, lastStatus } = served.camera.get(cameraId);
  assert.deepEqual([firmware, lastStatus.batteryPct], ["2.0.0", 0]);
  assert.equal(served.settings.get(cameraId).version, 3);
});

test("a phone whose clock is a day slow still opens the newest placement", async (t) => {
  const { phone, cameraId } = await phoneWithCamera(t);
  await phone.cloud.addPlacement({ cameraId, ...SPOT, notes: "First" });
  await phone.cloud.syncNow();
  const slow = await openPhone(t, {
    account: phone.account,
    clock: () => Date.now() - 86_400_000,
  });
  const openNotes = () =>
    slow.rows("placement").find(({ removedAt }) => !removedAt).notes;

  goOffline(slow);
  await slow.cloud.addPlacement({ cameraId, ...SPOT, notes: "Second" });
  assert.equal(openNotes(), "Second");
  await goOnline(slow);
  assert.equal(openNotes(), "Second");
});

test("a queue larger than LIMITS.pushBytes is sent in several requests", async (t) => {
  const phone = await openPhone(t);
  // After a restore, each camera is sent again with its revocation list.
  const revocationList = "x".repeat(LIMITS.pushBytes / 10);
  const cameraCount = 11;
  goOffline(phone);
  for (let index = 0; index < cameraCount; index++) {
    await phone.cloud.addCamera(pairedCamera({ revocationList }));
  }

  await goOnline(phone);

  const { waiting, refused } = phone.state();
  assert.deepEqual([waiting.length, refused.length], [0, 0]);
  assert.equal(phone.rows("camera").length, cameraCount);
});
