import assert from "node:assert/strict";
import { it } from "node:test";
import { LIMITS, RECORD_FIELDS } from "@gloaming/modules/rules";
import {
  expectSuccess,
  pushBody,
  signInAgain,
  signUp,
} from "../support/accounts.js";
import {
  cameraUpdate,
  edit,
  newCamera,
  newSite,
  statusReport,
} from "../support/edits.js";
import {
  expectAccepted,
  expectError,
  holdingsOf,
  ownerWithCamera,
  rowOf,
  sharedCamera,
  verdictsOn,
} from "../support/scenes.js";

const page = (client, query = "") =>
  expectSuccess(client.request("GET", `/sync?${query}`));

/** Pushes `edits`, and returns the camera columns of the response's page. */
async function pushForCameraColumns(client, since, edits) {
  const body = { ...pushBody(edits), since, layout: "columns" };
  const response = await expectSuccess(client.request("POST", "/sync", body));
  return response.page.changes.camera;
}

export default function feed(backend) {
  it("sends exactly the public fields of every kind, and never a camera's secret", async () => {
    const { owner, pairing } = await sharedCamera(backend);
    const { changes } = await page(owner);
    for (const [kind, fields] of Object.entries(RECORD_FIELDS)) {
      assert.deepEqual(Object.keys(changes[kind][0]), fields);
    }
    assert.ok(!JSON.stringify(changes).includes(pairing.fields.claimSecret));
  });

  it("sends only what changed since a cursor", async () => {
    const { owner, cameraId } = await ownerWithCamera(backend);
    const { cursor } = await page(owner);
    assert.deepEqual(await page(owner, `since=${cursor}`), {
      format: 1,
      cursor,
      more: false,
      reset: null,
      changes: {},
      tombstones: {},
    });

    await owner.push(cameraUpdate(cameraId, { name: "Pond" }));
    const { changes } = await page(owner, `since=${cursor}`);
    assert.deepEqual(Object.keys(changes), ["camera"]);
    assert.equal(changes.camera[0].name, "Pond");
  });

  it("gives the same rows in small pages", async () => {
    const { owner } = await sharedCamera(backend);
    const { body, headers } = await owner.request("GET", "/sync?limit=2");
    assert.equal(body.more, true);
    assert.equal(headers.get("Next-Cursor"), body.cursor);
    assert.deepEqual(await owner.pullAfresh("&limit=2"), await owner.pull());
  });

  it("sends each kind as one array per field with layout=columns", async () => {
    const client = await signUp(backend);
    const sites = [newSite({ name: "Fen" }), newSite({ name: "Heath" })];
    await expectAccepted(client, ...sites);

    const { changes } = await page(client, "layout=columns");

    assert.deepEqual(Object.keys(changes.site), RECORD_FIELDS.site);
    assert.deepEqual(changes.site.id, [sites[0].recordId, sites[1].recordId]);
    assert.deepEqual(changes.site.name, ["Fen", "Heath"]);
  });

  it("answers a push with the page that follows it", async () => {
    const { owner, cameraId } = await ownerWithCamera(backend);
    const { cursor: since } = await page(owner);
    const body = { ...pushBody([edit("camera.remove", cameraId)]), since };
    const reply = await expectSuccess(owner.request("POST", "/sync", body));
    assert.deepEqual(reply.results, [{ outcome: "accepted" }]);
    assert.deepEqual(reply.page.tombstones.camera, [cameraId]);
  });

  it("omits unchanged camera columns from a push response", async () => {
    const { owner, cameraId } = await ownerWithCamera(backend);
    const { cursor } = await page(owner);

    const columns = await pushForCameraColumns(owner, cursor, [
      cameraUpdate(cameraId, { name: "Pond" }),
    ]);

    assert.deepEqual(columns, { id: [cameraId], name: ["Pond"], version: [2] });
  });

  it("sends every camera column if another write came after the cursor", async () => {
    const { owner, cameraId } = await ownerWithCamera(backend);
    const { cursor } = await page(owner);
    await expectAccepted(owner, statusReport(cameraId));

    const columns = await pushForCameraColumns(owner, cursor, [
      cameraUpdate(cameraId, { name: "Pond" }),
    ]);

    assert.deepEqual(Object.keys(columns), RECORD_FIELDS.camera);
  });

  it("sends every camera column for a repeated push", async () => {
    const { owner, cameraId } = await ownerWithCamera(backend);
    const { cursor } = await page(owner);
    const edits = [cameraUpdate(cameraId, { name: "Pond" })];
    await pushForCameraColumns(owner, cursor, edits);

    const columns = await pushForCameraColumns(owner, cursor, edits);

    assert.deepEqual(Object.keys(columns), RECORD_FIELDS.camera);
  });

  it("wakes a waiting pull at a change, and ends it empty without one", async () => {
    const client = await signUp(backend);
    const { cursor } = await page(client);
    assert.deepEqual(
      (await page(client, `since=${cursor}&wait=0.05`)).changes,
      {},
    );

    const waiting = page(client, `since=${cursor}&wait=25`);
    await client.push(newSite({ name: "Fen" }));
    assert.equal((await waiting).changes.site[0].name, "Fen");
  });

  it("gives the waiting pull of a lost phone nothing more", async () => {
    const phone = await signUp(backend);
    const lost = await signInAgain(backend, phone);
    const { cursor } = await page(lost);
    const waiting = lost.request("GET", `/sync?since=${cursor}&wait=25`);
    await expectSuccess(phone.request("DELETE", `/devices/${lost.deviceId}`));
    await expectError(waiting, 401, "signedOut");
  });

  it("starts over from a cursor that it never issued to this user", async () => {
    const { owner } = await ownerWithCamera(backend);
    const foreign = (await page(await signUp(backend))).cursor;
    for (const cursor of [foreign, "nonsense"]) {
      assert.deepEqual(await page(owner, `since=${cursor}&wait=25`), {
        ...(await page(owner)),
        reset: "restored",
      });
    }
  });

  it("gives a repeated edit its first verdict and does not make it again", async () => {
    const { owner, cameraId, siteId } = await ownerWithCamera(backend);
    const first = [
      cameraUpdate(cameraId, { name: "First" }),
      edit("site.remove", siteId),
    ];
    assert.deepEqual(await verdictsOn(owner, ...first), [
      "accepted",
      "siteInUse",
    ]);
    await expectAccepted(
      owner,
      cameraUpdate(cameraId, { name: "Second", siteId: null }),
    );

    assert.deepEqual(await verdictsOn(owner, ...first), [
      "accepted",
      "siteInUse",
    ]);
    assert.equal((await rowOf(owner, "camera", cameraId)).name, "Second");
  });

  it("makes one camera of a push that races its own retries", async () => {
    const owner = await signUp(backend);
    const pairing = newCamera();
    await Promise.all([1, 2, 3].map(() => expectAccepted(owner, pairing)));
    assert.deepEqual(await holdingsOf(owner), {
      camera: 1,
      membership: 1,
      pass: 1,
    });
  });

  it("lets no bad edit block the rest, and keeps route-only edits out of the queue", async () => {
    const owner = await signUp(backend);
    const edits = [
      null,
      newSite({ name: " " }),
      edit("user.remove", owner.userId),
      newSite(),
    ];
    assert.deepEqual(await verdictsOn(owner, ...edits), [
      "invalid",
      "invalid",
      "invalid",
      "accepted",
    ]);
  });

  it("refuses too many edits, and a format that it does not know", async () => {
    const client = await signUp(backend);
    const tooMany = pushBody(Array(LIMITS.editsPerPush + 1).fill(newSite()));
    await expectError(client.request("POST", "/sync", tooMany), 422, "invalid");
    await expectError(
      client.request("POST", "/sync", { format: 2 }),
      426,
      "updateNeeded",
    );
  });

  it("takes a push of edits alone, and a pull that asks for more than it may", async () => {
    const client = await signUp(backend);
    const edits = [newSite({ name: "Fen" })];
    await expectSuccess(client.request("POST", "/sync", { edits }));
    const { changes } = await page(client, "wait=60&limit=1000000");
    assert.equal(changes.site[0].name, "Fen");
  });
}
