import assert from "node:assert/strict";
import { test } from "node:test";
import { share, signUp } from "../support/accounts.js";
import {
  cameraUpdate,
  edit,
  newCamera,
  newPlacement,
  statusReport,
} from "../support/edits.js";
import {
  goOffline,
  goOnline,
  intercept,
  namesOn,
  pairedCamera,
  SPOT,
  usingServer,
} from "./support.js";

const { backend, openPhone, phoneWithCamera } = usingServer();

const withOneRowAPage = (url) => url.replace(/limit=\d+/, "limit=1");

/** The server commits the phone's next push, and the phone loses its signal before the reply. */
function loseNextReply(phone) {
  let isLost = false;
  intercept(phone, async ({ method }, send) => {
    const response = await send();
    if (method !== "POST" || isLost) return response;
    isLost = true;
    goOffline(phone);
    throw new Error("fetch failed");
  });
}

test("a child follows its parent, also where a batch ends between them", async (t) => {
  const { phone, client } = await phoneWithCamera(t);
  goOffline(phone);
  for (let count = 1; count < 500; count++) {
    await phone.cloud.updateUser({ displayName: `Name ${count}` });
  }
  const cameraId = await phone.cloud.addCamera(pairedCamera());
  const placementId = await phone.cloud.addPlacement({ cameraId, ...SPOT });

  await phone.restart();
  await goOnline(phone);

  const served = await client.pull();
  assert.ok(served.placement.has(placementId));
  assert.equal(served.user.get(client.userId).displayName, "Name 499");
});

test("a page that ends between a camera and its rows shows nothing by halves", async (t) => {
  const { phone, client } = await phoneWithCamera(t);
  goOffline(phone);
  const camera = newCamera();
  await client.push(camera, newPlacement(camera.recordId));
  intercept(phone, ({ url }, send) => send(withOneRowAPage(url)));
  const seen = new Set();
  phone.cloud.store.subscribe(({ rows }) =>
    seen.add(
      `${rows.camera.size} ${rows.membership.size} ${rows.placement.size}`,
    ),
  );

  await goOnline(phone);

  seen.delete("1 1 0");
  assert.deepEqual([...seen], ["2 2 1"]);
});

test("a pull gets to its end on a link that drops every other page", async (t) => {
  const { phone, client } = await phoneWithCamera(t);
  goOffline(phone);
  await client.push(newCamera({ name: "Elm" }));
  let requests = 0;
  intercept(phone, async ({ url }, send) => {
    if (++requests % 2 === 0) throw new Error("fetch failed");
    return send(withOneRowAPage(url));
  });

  for (let attempt = 0; attempt < 8; attempt++) await goOnline(phone);

  assert.deepEqual(namesOn(phone), ["Elm", "Oak"]);
});

test("changes that arrive during a push, from either side, are kept", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  const report = (batteryPct) =>
    phone.cloud.reportStatus(
      cameraId,
      statusReport(cameraId, { batteryPct }).fields,
    );
  let pushes = 0;
  intercept(phone, async ({ method }, send) => {
    const response = await send();
    if (method === "POST" && ++pushes === 1) {
      await report(40);
      await phone.cloud.updateCamera(cameraId, { name: "Ash" });
      await client.push(newCamera({ name: "Elm" }));
    }
    return response;
  });

  await report(50);
  await phone.cloud.syncNow();

  const { name, lastStatus } = (await client.pull()).camera.get(cameraId);
  assert.deepEqual([name, lastStatus.batteryPct], ["Ash", 40]);
  assert.deepEqual(namesOn(phone), ["Ash", "Elm"]);
});

test("a new member gets the rows that are older than their cursor", async (t) => {
  const { client, cameraId } = await phoneWithCamera(t);
  await client.push(newPlacement(cameraId));
  const account = await signUp(backend, { proven: true });
  const member = await openPhone(t, { account });

  await share(client, cameraId, account, "viewer");
  await member.cloud.syncNow();

  assert.equal(member.rows("placement").length, 1);
  assert.equal(member.cloud.select.cameras(member.state())[0].role, "viewer");
  assert.ok(await member.cloud.passFor(cameraId));
});

test("a repeated create does not revive a removed camera", async (t) => {
  const { phone, client } = await phoneWithCamera(t);
  loseNextReply(phone);
  const cameraId = await phone.cloud.addCamera(pairedCamera({ name: "Elm" }));
  await phone.cloud.syncNow();
  assert.equal(phone.state().waiting.length, 1);

  await client.push(edit("camera.remove", cameraId));
  await goOnline(phone);

  assert.deepEqual(namesOn(phone), ["Oak"]);
  assert.equal((await client.pull()).camera.size, 1);
});

test("a repeated rename does not undo a later one", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  loseNextReply(phone);
  await phone.cloud.updateCamera(cameraId, { name: "Ash" });
  await phone.cloud.syncNow();

  await client.push(cameraUpdate(cameraId, { name: "Elm" }, 2));
  await goOnline(phone);

  assert.deepEqual(namesOn(phone), ["Elm"]);
  assert.deepEqual(phone.state().refused, []);
});

test("an edit stays queued through any number of failures and nonsense replies", async (t) => {
  const { phone, client, cameraId } = await phoneWithCamera(t);
  const nonsense = [
    () => new Response("<html>Sign in to Hotel WiFi</html>"),
    () => new Response("Bad gateway", { status: 502 }),
    () => new Response('{"results":[{"outcome":"acc'),
    () => Response.json({ results: [] }),
    () => Response.json({ results: [{ outcome: "accepted" }], page: {} }),
    () => Response.json(null),
  ];
  let reply = nonsense[0];
  intercept(phone, async (request, send) => (reply ?? send)());

  await phone.cloud.updateCamera(cameraId, { name: "Ash" });
  for (let attempt = 0; attempt < 60; attempt++) {
    reply = nonsense[attempt % nonsense.length];
    await phone.cloud.syncNow();
    assert.equal(phone.state().waiting.length, 1);
  }

  reply = null;
  await phone.cloud.syncNow();
  assert.equal((await client.pull()).camera.get(cameraId).name, "Ash");
});

test("on a camera's hotspot nothing is sent, and the queue goes on leaving", async (t) => {
  const { phone, cameraId } = await phoneWithCamera(t);
  phone.cloud.setPaused(true);
  const requests = t.mock.method(phone.platform, "fetch");

  await phone.cloud.updateCamera(cameraId, { name: "Ash" });
  await phone.cloud.syncNow();
  await phone.until(({ status }) => status.phase === "paused");
  assert.equal(requests.mock.callCount(), 0);

  phone.cloud.setPaused(false);
  await phone.until(({ status }) => status.phase === "synced");
  assert.deepEqual(phone.state().waiting, []);
});
