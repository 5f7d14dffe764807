import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import {
  clientFor,
  expectSuccess,
  invite,
  newEmail,
  pushBody,
  send,
} from "../support/accounts.js";
import { startCable } from "../support/cable.js";
import { createTestDatabase } from "../support/database.js";
import { cameraUpdate, newSite } from "../support/edits.js";
import {
  expectAccepted,
  expectError,
  ownerWithCamera,
} from "../support/scenes.js";
import { startBeside, startServerNeeds } from "../support/server.js";
import { sql } from "../support/sql.js";

const POSTGRES_PORT = 5432;

let needs, toDatabase, toMail, server;

const start = (env) => startBeside(needs, { LOG_LEVEL: "silent", ...env });

before(async () => {
  needs = await startServerNeeds();
  toDatabase = await startCable(needs.databaseUrl, POSTGRES_PORT);
  toMail = await startCable(needs.inbox.url);
  server = await start({ DATABASE_URL: toDatabase.url, SMTP_URL: toMail.url });
});

after(async () => {
  await server.close();
  toDatabase.close();
  toMail.close();
  await needs.close();
});

const statusOf = async (path) => (await send(server, "GET", path)).status;

test("without PostgreSQL it answers 503, signs nobody out, and misses no change", async (t) => {
  const unaffected = await start();
  t.after(unaffected.close);
  const { owner, cameraId } = await ownerWithCamera(server);
  const { cursor } = await expectSuccess(owner.request("GET", "/sync"));
  const poll = () => owner.request("GET", `/sync?since=${cursor}&wait=25`);
  const waiting = poll();
  await owner.pull();

  toDatabase.unplug();
  await expectError(owner.request("GET", "/sync"), 503, "unavailable");
  assert.deepEqual(
    [await statusOf("/health"), await statusOf("/ready")],
    [200, 503],
  );
  await assert.rejects(
    start({ DATABASE_URL: toDatabase.url }),
    /Can't use the database at DATABASE_URL/,
  );
  await expectAccepted(
    clientFor(unaffected, owner),
    cameraUpdate(cameraId, { name: "Meanwhile" }),
  );

  toDatabase.plugIn();
  // On a slow machine the outage can catch the poll before it has begun to wait.
  const reply = (await waiting).status === 503 ? poll() : waiting;
  assert.equal(
    (await expectSuccess(reply)).changes.camera[0].name,
    "Meanwhile",
  );
  assert.equal(await statusOf("/ready"), 200);
});

test("pushes cut off by a lost database can be repeated, and each lands once", async () => {
  const { owner } = await ownerWithCamera(server);
  const sites = Array.from({ length: 20 }, () => newSite());
  const pushes = sites.map((site) =>
    owner.request("POST", "/sync", pushBody([site])),
  );
  await Promise.race(pushes);
  toDatabase.unplug();
  for (const { status } of await Promise.all(pushes)) {
    assert.ok([200, 503].includes(status), `${status}`);
  }

  toDatabase.plugIn();
  await expectAccepted(owner, ...sites);
  assert.equal((await owner.pull()).site.size, sites.length + 1);
});

test("asking for codes through an SMTP outage uses up none of them", async (t) => {
  const strict = await start({ SMTP_URL: toMail.url, RATE_LIMIT_FACTOR: "1" });
  t.after(strict.close);
  const body = { email: newEmail() };
  const askForCode = () => send(strict, "POST", "/auth/code/request", { body });

  toMail.unplug();
  for (let tries = 0; tries < 11; tries++) {
    await expectError(askForCode(), 503, "mailUnavailable");
  }
  assert.deepEqual(await sql(needs, "SELECT FROM codes"), []);
  toMail.plugIn();
  await expectSuccess(askForCode());
});

test("an invitation that is made without SMTP goes out later", async (t) => {
  const { owner, cameraId } = await ownerWithCamera(server);
  const email = newEmail();
  toMail.unplug();
  await invite(owner, cameraId, { email });
  await server.close();

  await sql(needs, `UPDATE mails SET "dueAt" = "createdAt"`);
  const restarted = await start();
  t.after(restarted.close);
  assert.match(
    (await needs.inbox.waitFor(({ to }) => to === email)).subject,
    /invited/,
  );
});

test("a database that rejects writes is reported as a DATABASE_URL error at start", async (t) => {
  const { url: databaseUrl, drop } = await createTestDatabase();
  t.after(drop);
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await sql(
    { databaseUrl },
    `ALTER DATABASE ${databaseName} SET default_transaction_read_only = on`,
  );

  await assert.rejects(
    start({ DATABASE_URL: databaseUrl }),
    /Can't use the database at DATABASE_URL/,
  );
});
