import assert from "node:assert/strict";
import { before, it } from "node:test";
import { gzipSync } from "node:zlib";
import { LIMITS } from "@gloaming/modules/rules";
import fc from "fast-check";
import { send } from "../support/accounts.js";
import { expectError, ownerWithCamera } from "../support/scenes.js";
import { startBeside } from "../support/server.js";
import { damaged, oddValue } from "./damage.js";
import {
  ROUTES_WITH_PARAMETERS,
  routesWithBodies,
  soundEdits,
} from "./soundRequests.js";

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

export default function requests(server) {
  let scene;
  before(async () => {
    scene = await ownerWithCamera(server);
  });

  const call = (method, path, body, headers) =>
    send(server, method, path, {
      token: scene.owner.token,
      body,
      headers: { "Content-Type": "application/json", ...headers },
    });

  it("no damaged body makes a route fail", async () => {
    for (const [method, path, body] of routesWithBodies(scene)) {
      await check(damaged(body), 20, (input) =>
        expectNoFault(call(method, path, input)),
      );
    }
  });

  it("no odd parameter makes a route fail", async () => {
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

  it("a damaged edit gets a verdict, and never fails the push that carries it", async () => {
    const { owner, cameraId } = scene;
    const damagedEdit = fc
      .tuple(fc.constantFrom(...soundEdits(scene)), fc.uuid())
      .chain(([sound, id]) => {
        const recordId = sound.type.endsWith(".add") ? id : sound.recordId;
        return damaged({ ...sound, id, recordId });
      });
    await check(fc.array(damagedEdit, { minLength: 40 }), 50, async (batch) => {
      assert.equal((await owner.push(...batch)).length, batch.length);
    });
    assert.ok((await owner.pull()).camera.has(cameraId));
  });

  it("malformed, deeply nested and oversized bodies are refused", async () => {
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

  it("the Content-Security-Policy allows no resources and no framing", async () => {
    const { headers } = await send(server, "GET", "/health");

    assert.equal(
      headers.get("Content-Security-Policy"),
      "default-src 'none';frame-ancestors 'none'",
    );
  });

  it("replies carry security headers, and web origins are shut out unless listed", async (t) => {
    const Origin = "https://app.example.test";
    const probe = (backend) =>
      send(backend, "HEAD", "/reachable", { headers: { Origin } });
    const { status, headers } = await probe(server);
    assert.equal(status, 204);
    assert.equal(headers.get("X-Content-Type-Options"), "nosniff");
    assert.equal(headers.get("Cache-Control"), "no-store");
    assert.equal(headers.get("Access-Control-Allow-Origin"), null);

    const welcoming = await startBeside(server, { CORS_ORIGINS: Origin });
    t.after(welcoming.close);
    const listed = await probe(welcoming);
    assert.equal(listed.headers.get("Access-Control-Allow-Origin"), Origin);
  });
}
