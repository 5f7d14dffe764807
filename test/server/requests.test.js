import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { gzipSync } from "node:zlib";
import { LIMITS } from "@gloaming/modules/rules";
import fc from "fast-check";
import { readSettings, startServer } from "../../server/index.js";
import {
  newEmail,
  pushBody,
  send,
  signInWithCode,
  signUp,
  TEST_DEVICE,
} from "../support/accounts.js";
import {
  cameraUpdate,
  edit,
  newCamera,
  newPlacement,
  newSite,
  settingsReport,
  statusReport,
} from "../support/edits.js";
import { expectError, ownerWithCamera } from "../support/scenes.js";
import { startTestServer } from "../support/server.js";
import { damaged, oddValue } from "./damage.js";

let server;
let scene;

before(async () => {
  server = await startTestServer();
  scene = await ownerWithCamera(server);
});
after(() => server.close());

const call = (method, path, body, headers) =>
  send(server, method, path, {
    token: scene.owner.token,
    body,
    headers: { "Content-Type": "application/json", ...headers },
  });

async function startAnother(t, env) {
  const another = await startServer(readSettings({ ...server.env, ...env }));
  t.after(another.close);
  return another;
}

function routesWithBodies({ cameraId, owner }) {
  const entry = {
    email: newEmail(),
    password: "long enough",
    code: "123456",
    device: TEST_DEVICE,
  };
  return [
    ["POST", "/auth/signup", entry],
    ["POST", "/auth/signin", entry],
    ["POST", "/auth/code/request", { email: entry.email }],
    ["POST", "/auth/code/verify", entry],
    ["POST", "/account/prove", { code: entry.code }],
    [
      "PUT",
      "/account/password",
      { password: "long enough", currentPassword: "wrong" },
    ],
    [
      "POST",
      `/cameras/${cameraId}/invites`,
      { id: randomUUID(), email: entry.email, role: "viewer" },
    ],
    [
      "PATCH",
      `/cameras/${cameraId}/members/${owner.userId}`,
      { role: "viewer" },
    ],
    ["POST", "/sync", { ...pushBody([newPlacement(cameraId)]), since: null }],
  ];
}

const ROUTES_WITH_PARAMETERS = [
  "GET /sync?since=*",
  "GET /sync?limit=*&wait=*",
  "GET /serials/*",
  "GET /serials/GL1?claimNumber=*",
  "DELETE /devices/*",
  "POST /cameras/*/invites",
  "POST /invites/*/accept",
  "POST /invites/*/decline",
  "DELETE /invites/*",
  "PATCH /cameras/*/members/*",
  "DELETE /cameras/*/members/*",
  "GET /placements/*/photo",
  "POST /placements/*/photo",
];

const check = (arbitrary, numRuns, property) =>
  fc.assert(fc.asyncProperty(arbitrary, property), {
    seed: 7,
    numRuns,
    endOnFailure: true,
  });

async function expectNoFault(replying) {
  const { status, body } = await replying;
  assert.ok(status < 500, `status ${status}`);
  if (status >= 400) assert.equal(typeof body.error.message, "string");
}

test("no damaged body makes a route fail", async () => {
  for (const [method, path, body] of routesWithBodies(scene)) {
    await check(damaged(body), 20, (input) =>
      expectNoFault(call(method, path, input)),
    );
  }
});

test("no odd parameter makes a route fail", async () => {
  const encoded = oddValue.map((value) =>
    encodeURIComponent(JSON.stringify(value).replaceAll('"', "")),
  );
  const parameter = fc.oneof(
    encoded,
    fc.uuid(),
    fc.constantFrom("%", "%00", "%E0%A4%A", "1.1.99999999999999999999.x"),
  );
  for (const [method, path] of ROUTES_WITH_PARAMETERS.map((route) =>
    route.split(" "),
  )) {
    await check(parameter, 15, (text) =>
      expectNoFault(call(method, path.split("*").join(text))),
    );
  }
});

test("a damaged edit gets a verdict, and never fails the push that carries it", async () => {
  const { owner, cameraId, siteId } = scene;
  const edits = [
    newSite(),
    edit("site.update", siteId, { name: "Fen" }, 1),
    newCamera({
      siteId,
      wifiSsid: "Home",
      address: "http://camera.invalid",
      sealedSecret: "x",
    }),
    cameraUpdate(cameraId, { name: "Pond", siteId, wifiSsid: "Home" }),
    statusReport(cameraId, { temperatureC: 4, storageId: "A1", fileCount: 3 }),
    edit("camera.report", cameraId, {
      firmware: "2.0",
      revocationsDelivered: 0,
    }),
    settingsReport(cameraId, {
      version: 2,
      schedule: [{ days: [1], start: "20:00", end: "06:00" }],
    }),
    newPlacement(cameraId, { follows: scene.placementId }),
    edit("user.update", owner.userId, { displayName: "Robin" }, 1),
    edit("device.update", owner.deviceId, {
      pushToken: "token",
      name: "Phone",
    }),
  ];
  const damagedEdit = fc
    .tuple(fc.constantFrom(...edits), fc.uuid())
    .chain(([sound, id]) => {
      const recordId = sound.type.endsWith(".add") ? id : sound.recordId;
      return damaged({ ...sound, id, recordId });
    });
  await check(fc.array(damagedEdit, { minLength: 40 }), 50, async (batch) => {
    assert.equal((await owner.push(...batch)).length, batch.length);
  });
  assert.ok((await owner.pull()).camera.has(cameraId));
});

test("malformed, deeply nested and oversized bodies are refused", async () => {
  const oversized = Buffer.alloc(LIMITS.pushBytes + 1, " ");
  const nested = Buffer.from(
    `{"edits":${"[".repeat(5000)}${"]".repeat(5000)}}`,
  );
  const gzipped = { "Content-Encoding": "gzip" };
  for (const [method, path] of routesWithBodies(scene)) {
    await expectError(
      call(method, path, Buffer.from('{"email":')),
      400,
      "malformed",
    );
    await expectError(call(method, path, nested), 400, "malformed");
    await expectError(call(method, path, nested, gzipped), 400, "malformed");
    await expectError(call(method, path, oversized), 413, "tooLarge");
    await expectError(
      call(method, path, gzipSync(oversized), gzipped),
      413,
      "tooLarge",
    );
  }
});

test("replies carry security headers, and web origins are shut out unless listed", async (t) => {
  const Origin = "https://app.example.test";
  const probe = (backend) =>
    send(backend, "HEAD", "/reachable", { headers: { Origin } });
  const { status, headers } = await probe(server);
  assert.equal(status, 204);
  assert.equal(headers.get("X-Content-Type-Options"), "nosniff");
  assert.equal(headers.get("Cache-Control"), "no-store");
  assert.equal(headers.get("Access-Control-Allow-Origin"), null);

  const listed = await probe(await startAnother(t, { CORS_ORIGINS: Origin }));
  assert.equal(listed.headers.get("Access-Control-Allow-Origin"), Origin);
});

test("password guesses are counted across processes, and a code still lets the owner in", async (t) => {
  const strict = { RATE_LIMIT_FACTOR: "1", TRUSTED_PROXIES: "1" };
  const servers = [
    await startAnother(t, strict),
    await startAnother(t, strict),
  ];
  const { email, userId } = await signUp(server);
  const request = {
    body: { email, password: "guess", device: TEST_DEVICE },
    headers: { "X-Forwarded-For": "192.0.2.1" },
  };
  const guess = (count) =>
    send(servers[count % 2], "POST", "/auth/signin", request);
  for (let count = 0; count < 10; count++) {
    assert.equal((await guess(count)).status, 401);
  }

  const refusal = await guess(10);
  await expectError(refusal, 429, "tooManyRequests");
  assert.ok(Number(refusal.headers.get("Retry-After")) > 0);
  assert.equal((await signInWithCode(server, email)).userId, userId);
});

test("only the trusted proxy's word on a caller's address counts", async (t) => {
  const proxied = await startAnother(t, {
    RATE_LIMIT_FACTOR: "1",
    TRUSTED_PROXIES: "1",
  });
  const from = async (chain) =>
    (
      await send(proxied, "POST", "/auth/signup", {
        headers: { "X-Forwarded-For": chain },
      })
    ).status;
  for (let count = 0; count < 100; count++) {
    await from(`198.51.100.${count}, 192.0.2.2`);
  }
  assert.deepEqual(
    [await from("198.51.100.200, 192.0.2.2"), await from("192.0.2.3")],
    [429, 422],
  );
});
