import assert from "node:assert/strict";
import { test } from "node:test";
import { groupRefusals } from "@gloaming/modules/cloud-sync";
import jwt from "jsonwebtoken";
import createSecrets from "../../dev/stand-ins/secrets.js";
import { share, signUp } from "../support/accounts.js";
import { newCamera, newPlacement } from "../support/edits.js";
import {
  goOffline,
  goOnline,
  intercept,
  namesOn,
  pairedCamera,
  SPOT,
  storedText,
  usingServer,
} from "./support.js";

const { backend, openPhone, phoneWithCamera } = usingServer();

test("a claim made offline keeps its secret in the secure store until it is registered", async (t) => {
  const keychain = new Map();
  const phone = await openPhone(t, {
    platform: { secrets: createSecrets(keychain) },
  });
  const camera = pairedCamera({ pass: "first-pass" });
  const { claimSecret } = camera;
  goOffline(phone);
  await phone.cloud.rememberClaim(camera.serial, { claimSecret });
  await phone.restart();
  assert.deepEqual(await phone.cloud.recallClaim(camera.serial), {
    claimSecret,
  });

  const cameraId = await phone.cloud.addCamera(camera);
  await phone.restart();
  assert.equal(await phone.cloud.passFor(cameraId), "first-pass");
  assert.ok(!(await storedText(phone.platform)).includes(claimSecret));

  await goOnline(phone);
  const pass = await phone.cloud.passFor(cameraId);
  assert.equal(jwt.verify(pass, claimSecret).role, "owner");
  assert.ok(!(await storedText(phone.platform)).includes(pass));
  assert.ok(![...keychain.values()].join().includes(claimSecret));
});

test("the phone is not synced until the passes are stored", async (t) => {
  const { phone, client } = await phoneWithCamera(t);
  const locked = t.mock.method(phone.platform.secrets, "set", async () => {
    throw new Error("User interaction is not allowed.");
  });
  const camera = newCamera();
  await client.push(camera);

  await phone.cloud.syncNow();
  assert.equal(phone.state().status.phase, "failing");

  locked.mock.restore();
  await phone.until(({ status }) => status.phase === "synced");
  assert.ok(await phone.cloud.passFor(camera.recordId));
});

test("a pass is never swapped for an older claim's", async (t) => {
  const { phone, cameraId } = await phoneWithCamera(t);
  const [{ serial }] = phone.rows("camera");
  // Pushes fail, and every pull brings the first claim's pass again.
  intercept(phone, async ({ url, method }, send) => {
    if (method === "POST") throw new Error("fetch failed");
    return send(url.split("?")[0]);
  });

  await phone.cloud.addCamera(
    pairedCamera({ serial, claimNumber: 2, pass: "after-reset" }),
  );
  await phone.restart();
  await phone.cloud.syncNow();

  assert.equal(phone.rows("camera").length, 1);
  assert.equal(await phone.cloud.passFor(cameraId), "after-reset");
});

test("one camera paired on two phones becomes one record", async (t) => {
  const { phone, client } = await phoneWithCamera(t);
  const first = newCamera({ name: "Elm" });
  goOffline(phone);
  await client.push(first);
  const cameraId = await phone.cloud.addCamera({
    ...first.fields,
    pass: "own",
  });
  await phone.cloud.addPlacement({ cameraId, ...SPOT });

  await goOnline(phone);

  assert.deepEqual(namesOn(phone), ["Elm", "Oak"]);
  assert.equal(phone.rows("placement")[0].cameraId, first.recordId);
  assert.equal(await phone.cloud.passFor(cameraId), null);
});

test("a serial that turns out to be taken is refused, with its placements kept to read", async (t) => {
  const { phone: owner } = await phoneWithCamera(t);
  const [{ serial }] = owner.rows("camera");
  const phone = await openPhone(t);
  assert.equal((await phone.cloud.lookUpSerial(serial, 1)).state, "taken");
  goOffline(phone);
  await assert.rejects(phone.cloud.lookUpSerial(serial), { code: "offline" });
  const cameraId = await phone.cloud.addCamera(
    pairedCamera({ serial, pass: "own" }),
  );
  await phone.cloud.updateCamera(cameraId, { name: "Mine" });
  await phone.cloud.addPlacement({ cameraId, ...SPOT, notes: "Alder" });

  await goOnline(phone);
  await phone.restart();
  const [{ edit, placements }, ...others] = groupRefusals(
    phone.state().refused,
  );
  assert.equal(
    edit.message,
    "This camera belongs to another account. Ask the owner to share it.",
  );
  assert.equal(placements[0].fields.notes, "Alder");
  assert.deepEqual([others, phone.rows("camera")], [[], []]);
  assert.equal(await phone.cloud.passFor(cameraId), null);

  await phone.cloud.discardRefused(edit.id);
  assert.doesNotMatch(await storedText(phone.platform), /Alder/);
});

test("lost access takes the pass and the positions off the phone", async (t) => {
  const { phone: owner, client, cameraId } = await phoneWithCamera(t);
  await client.push(newPlacement(cameraId));
  const account = await signUp(backend, { proven: true });
  await share(client, cameraId, account, "viewer");
  const member = await openPhone(t, { account });
  const gone = [];
  member.cloud.onCameraGone((id) => gone.push(id));
  member.cloud.onCameraGone(() => Promise.reject(new Error("No such folder")));

  await owner.cloud.removeMember(cameraId, account.userId);
  await member.cloud.syncNow();

  assert.deepEqual(gone, [cameraId]);
  assert.equal(await member.cloud.passFor(cameraId), null);
  assert.ok(!(await storedText(member.platform)).includes(cameraId));
});
