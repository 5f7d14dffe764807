import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import jwt from "jsonwebtoken";
import { readSettings, startServer } from "../../server/index.js";
import { share, signInAgain, signUp } from "../support/accounts.js";
import { createTestDatabase } from "../support/database.js";
import { edit } from "../support/edits.js";
import { until } from "../support/phones.js";
import { sql } from "../support/sql.js";
import {
  goOffline,
  goOnline,
  intercept,
  namesOn,
  pairedCamera,
  SPOT,
  usingServer,
} from "./support.js";

const END_SESSIONS = join(
  import.meta.dirname,
  "../../server/commands/endSessions.js",
);

const run = promisify(execFile);
const { backend, openPhone, phoneWithCamera } = usingServer();

/** Dumps the database as it is now, and starts a second server on a restored copy. */
async function startFromBackup(t) {
  const folder = await mkdtemp(join(tmpdir(), "gloaming-backup-"));
  const dump = join(folder, "gloaming.dump");
  const copy = await createTestDatabase();
  await run("pg_dump", [
    "--format=custom",
    `--file=${dump}`,
    backend.databaseUrl,
  ]);
  await run("pg_restore", [
    "--single-transaction",
    `--dbname=${copy.url}`,
    dump,
  ]);
  await rm(folder, { recursive: true });

  const env = { ...backend.env, DATABASE_URL: copy.url };
  const server = await startServer(readSettings(env));
  t.after(() => server.close().then(copy.drop));
  return { url: server.url, env };
}

const moveTo = (restored, phone) =>
  intercept(phone, ({ url }, send) =>
    send(url.replace(backend.url, restored.url)),
  );

test("after a restore, phones give back what the server lost and converge", async (t) => {
  const { phone, cameraId: oldId } = await phoneWithCamera(t);
  const restored = await startFromBackup(t);
  await run(process.execPath, [END_SESSIONS], { env: restored.env });

  const newer = await openPhone(t, { account: phone.account });
  const siteId = await phone.cloud.addSite("Mill Wood");
  const paired = pairedCamera({ name: "Elm", siteId });
  const cameraId = await phone.cloud.addCamera(paired);
  await phone.cloud.updateCamera(oldId, { siteId });
  await phone.cloud.addPlacement({ cameraId, ...SPOT, notes: "Alder" });
  await phone.cloud.syncNow();
  await newer.cloud.syncNow();
  const placements = phone.rows("placement");
  goOffline(newer);
  await newer.cloud.updateCamera(cameraId, { name: "Yew" });

  for (const each of [newer, phone]) {
    moveTo(restored, each);
    await goOnline(each);
    await until(each.accounts.store, ({ phase }) => phase === "signedOut");
    await each.signIn();
  }

  const served = await (await signInAgain(restored, phone.account)).pull();
  assert.deepEqual([...served.placement.values()], placements);
  assert.equal(served.camera.get(oldId).siteId, siteId);
  for (const each of [newer, phone]) {
    const { rows, refused } = each.state();
    assert.deepEqual([namesOn(each), refused], [["Oak", "Yew"], []]);
    assert.deepEqual([rows.camera, rows.site], [served.camera, served.site]);
    const pass = await each.cloud.passFor(cameraId);
    assert.equal(
      jwt.verify(pass, paired.claimSecret).device,
      each.cloud.deviceId,
    );
  }
});

test("a restore that ended no sessions is noticed too, and refuses no edit", async (t) => {
  const { phone } = await phoneWithCamera(t);
  const restored = await startFromBackup(t);
  const cameraId = await phone.cloud.addCamera(pairedCamera({ name: "Elm" }));
  await phone.cloud.syncNow();
  goOffline(phone);
  await phone.cloud.updateCamera(cameraId, { name: "Yew" });

  moveTo(restored, phone);
  await goOnline(phone);

  const served = await (await signInAgain(restored, phone.account)).pull();
  assert.equal(served.camera.get(cameraId).name, "Yew");
  assert.deepEqual(phone.state().refused, []);
});

test("a member who was removed after the backup stays removed", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  const member = await signUp(backend, { proven: true });
  await share(client, cameraId, member, "viewer");
  const restored = await startFromBackup(t);
  await phone.cloud.removeMember(cameraId, member.userId);

  moveTo(restored, phone);
  await phone.cloud.syncNow();

  const served = await (await signInAgain(restored, member)).pull();
  assert.equal(served.camera.size, 0);
  assert.ok(phone.rows("camera")[0].revocationCount > 0);
});

test("an expired cursor starts afresh, keeps the queue and sends nothing again", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  goOffline(phone);
  await phone.cloud.addSite("Garden");
  await client.push(edit("camera.remove", cameraId));
  // What months of pruning would leave: no trace of the camera, nor of its removal.
  await sql(
    backend,
    `UPDATE heads SET floor = seq; DELETE FROM feed WHERE gone;
     DELETE FROM cameras WHERE "deletedAt" IS NOT NULL`,
  );

  await goOnline(phone);

  assert.deepEqual([namesOn(phone), namesOn(phone, "site")], [[], ["Garden"]]);
  assert.equal((await client.pull()).camera.size, 0);
  assert.equal(await phone.cloud.passFor(cameraId), null);
});
