import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { after, before, it } from "node:test";
import { createLog } from "../../server/log.js";
import { expireInvites } from "../../server/sharing/expiry.js";
import { openStore } from "../../server/store/index.js";
import {
  expectSuccess,
  invite,
  requestCode,
  signUp,
} from "../support/accounts.js";
import { edit, newPlacement } from "../support/edits.js";
import {
  addPlacedCamera,
  expectError,
  greenPicture,
  holdingsOf,
  ownerWithCamera,
  rowOf,
} from "../support/scenes.js";
import { startBeside } from "../support/server.js";
import { sql } from "../support/sql.js";

export default function storage(server) {
  let store;
  before(async () => {
    store = await openStore(server.databaseUrl, createLog("silent"));
  });
  after(() => store.close());

  async function everythingStored() {
    const [{ text }] = await sql(
      server,
      "SELECT schema_to_xml('public', false, false, '') AS text",
    );
    return text;
  }

  /** Moves a stored time back, in the rows that match `{column: value}`. */
  function age(table, time, interval, match) {
    const [[column, value]] = Object.entries(match);
    return sql(
      server,
      `UPDATE ${table} SET "${time}" = "${time}" - $1::interval WHERE "${column}" = $2`,
      [interval, value],
    );
  }

  it("no password, token, code or camera secret is stored in the clear", async () => {
    const { owner, pairing } = await ownerWithCamera(server);
    const code = await requestCode(server, owner.email);
    const stored = await everythingStored();
    assert.match(stored, /\$argon2id\$/);
    for (const secret of [
      owner.password,
      owner.token,
      `>${code}<`,
      pairing.fields.claimSecret,
    ]) {
      assert.ok(!stored.includes(secret));
    }
  });

  it("the server refuses to start with a key that cannot open its camera secrets", async () => {
    await ownerWithCamera(server);
    await assert.rejects(
      startBeside(server, { SECRET_KEY: "0".repeat(64) }),
      /SECRET_KEY is not the key/,
    );
  });

  it("deleting an account leaves no trace, not even of its removed cameras", async () => {
    const { owner, ...removed } = await ownerWithCamera(server);
    const kept = await addPlacedCamera(owner);
    const photo = await greenPicture().jpeg().toBuffer();
    await expectSuccess(
      owner.request("POST", `/placements/${removed.placementId}/photo`, photo),
    );
    await owner.push(edit("camera.remove", removed.cameraId));
    await requestCode(server, owner.email);

    await expectSuccess(owner.request("DELETE", "/account"));
    const stored = await everythingStored();
    const ids = [removed, kept].flatMap((scene) => [
      scene.cameraId,
      scene.siteId,
      scene.placementId,
    ]);
    const traces = [owner.email, owner.userId, owner.deviceId, ...ids];
    assert.deepEqual(
      traces.filter((trace) => stored.includes(trace)),
      [],
    );
  });

  it("the database itself allows one open placement per camera", async () => {
    const { owner, cameraId } = await ownerWithCamera(server);
    await owner.push(newPlacement(cameraId));
    await assert.rejects(
      sql(
        server,
        `UPDATE placements SET "removedAt" = NULL WHERE "cameraId" = $1`,
        [cameraId],
      ),
      /one_open_placement/,
    );
  });

  it("a code expires after 10 minutes", async () => {
    const client = await signUp(server);
    const code = await requestCode(server, client.email);
    await age("codes", "expiresAt", "10 minutes", { id: client.email });
    await expectError(
      client.request("POST", "/account/prove", { code }),
      422,
      "wrongCode",
    );

    await store.prune();
    assert.deepEqual(
      await sql(server, "SELECT FROM codes WHERE id = $1", [client.email]),
      [],
    );
  });

  it("a session lasts 180 days from its last use", async () => {
    const client = await signUp(server);
    for (const [unused, status] of [
      ["179 days", 200],
      ["179 days", 200],
      ["180 days 2 hours", 401],
    ]) {
      await age("devices", "lastSyncAt", unused, { id: client.deviceId });
      assert.equal((await client.request("GET", "/sync")).status, status);
    }

    await store.prune();
    assert.deepEqual(
      await sql(server, `SELECT "tokenHash" FROM devices WHERE id = $1`, [
        client.deviceId,
      ]),
      [{ tokenHash: null }],
    );
  });

  it("a deleted account's token hashes are pruned after 180 days", async () => {
    const client = await signUp(server);
    const tokenHash = hash("sha256", client.token, "base64url");
    await expectSuccess(client.request("DELETE", "/account"));
    await age("deleted_sessions", "createdAt", "181 days", { id: tokenHash });

    await store.prune();

    await expectError(client.request("GET", "/sync"), 401, "signedOut");
  });

  it("an invitation expires after 7 days, and is forgotten 90 days later", async () => {
    const { owner, cameraId } = await ownerWithCamera(server);
    const invitee = await signUp(server, { proven: true });
    const id = await invite(owner, cameraId, invitee);
    await age("invites", "expiresAt", "167 hours", { id });
    await expireInvites(store);
    assert.deepEqual(await holdingsOf(invitee), { invite: 1 });

    await age("invites", "expiresAt", "1 hour", { id });
    await expectError(
      invitee.request("POST", `/invites/${id}/accept`),
      409,
      "inviteExpired",
    );
    await expireInvites(store);
    assert.deepEqual(await holdingsOf(invitee), {});
    assert.equal((await rowOf(owner, "invite", id)).status, "expired");

    await age("invites", "expiresAt", "91 days", { id });
    await expireInvites(store);
    assert.equal(await rowOf(owner, "invite", id), undefined);
  });

  it("pruning drops old tombstones and receipts, and resets only the phones that missed some", async () => {
    const { owner, cameraId } = await ownerWithCamera(server);
    const pageAfter = (cursor = "") =>
      expectSuccess(owner.request("GET", `/sync?since=${cursor}`));
    const stale = (await pageAfter()).cursor;
    await owner.push(edit("camera.remove", cameraId));
    const upToDate = (await pageAfter()).cursor;
    const rows = await owner.pull();

    const { userId } = owner;
    await age("commits", "createdAt", "1 year", { userId });
    await age("receipts", "createdAt", "1 year", { userId });
    await store.prune();

    const { reset, tombstones } = await pageAfter(stale);
    assert.deepEqual([reset, tombstones], ["expired", {}]);
    assert.equal((await pageAfter(upToDate)).reset, null);
    assert.deepEqual(await owner.pullAfresh("&limit=1"), rows);
    assert.deepEqual(
      await sql(server, `SELECT FROM receipts WHERE "userId" = $1`, [userId]),
      [],
    );
  });
}
