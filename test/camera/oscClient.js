// osc-client was written for other cameras, so it checks our reading of OSC.
import assert from "node:assert/strict";
import { request as forward } from "node:http";
import { test } from "node:test";
import oscClient from "osc-client";
import { startCamera } from "../../dev/camera/index.js";
import { listenOnLoopback } from "../../dev/listen.js";

/** The client cannot send credentials, so a proxy adds the pass. */
async function clientOf(t, options) {
  const camera = await startCamera(options);
  const { pass } = camera.claim();
  camera.joinNetwork();
  const proxy = await listenOnLoopback((request, response) => {
    const headers = { ...request.headers, authorization: `Bearer ${pass}` };
    request.pipe(
      forward(
        camera.origin + request.url,
        { method: request.method, headers },
        (reply) =>
          reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
      ),
    );
  });
  t.after(() => Promise.all([proxy.close(), camera.close()]));
  const { hostname, port } = new URL(proxy.url);
  return { camera, client: new oscClient.Osc2Client(hostname, port) };
}

test("osc-client drives info, state, capture, list, delete and options", async (t) => {
  const { camera, client } = await clientOf(t, {
    batteryPct: 40,
    card: { files: 2 },
  });

  const info = await client.getInfo();
  assert.equal(info.serialNumber, camera.serial);
  assert.deepEqual(info.apiLevel, [2]);
  assert.equal((await client.getState()).state.batteryLevel, 0.4);

  const { fileUrl } = (await client.takePicture()).results;
  await client.startCapture();
  const { fileUrls } = (await client.stopCapture()).results;
  const listing = (await client.listFiles("all", 2, 0)).results;
  assert.equal(listing.totalEntries, 4);
  assert.deepEqual(
    listing.entries.map((entry) => entry.fileUrl),
    [...fileUrls, fileUrl],
  );

  await client.delete2([fileUrl]);
  assert.deepEqual(
    camera.card.files.map(({ id }) => id),
    [1, 2, 4],
  );

  await client.setOptions(undefined, { _sensitivity: "high" });
  const { results } = await client.getOptions(undefined, [
    "_sensitivity",
    "_photoMpSupport",
  ]);
  assert.deepEqual(results.options, {
    _sensitivity: "high",
    _photoMpSupport: [8, 16, 24],
  });
});

test("osc-client polls a capture that takes a while", async (t) => {
  const { client } = await clientOf(t, { tuning: { defersCommands: true } });
  const { results } = await client.takePicture();
  assert.match(results.fileUrl, /IMG_0001\.JPG$/);
});

test("osc-client understands a refusal", async (t) => {
  const { client } = await clientOf(t);
  await assert.rejects(client.reset(), { oscCode: "unknownCommand" });
  await assert.rejects(client.listFiles("all"), {
    oscCode: "missingParameter",
  });
  await assert.rejects(client.takePicture("session"), {
    oscCode: "invalidParameterName",
  });
  await assert.rejects(client.listFiles("sound", 1), {
    oscCode: "invalidParameterValue",
  });
  await assert.rejects(client.stopCapture(), { oscCode: "disabledCommand" });
});
