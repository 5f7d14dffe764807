import assert from "node:assert/strict";
import sharp from "sharp";
import { share, signUp } from "./accounts.js";
import { newCamera, newPlacement, newSite, settingsReport } from "./edits.js";

/** "accepted", or the code of the refusal, for each edit. */
export async function verdictsOn(client, ...edits) {
  const results = await client.push(...edits);
  return results.map(({ outcome, code }) => code ?? outcome);
}

export async function expectAccepted(client, ...edits) {
  const verdicts = await verdictsOn(client, ...edits);
  assert.deepEqual(verdicts, Array(edits.length).fill("accepted"));
}

export async function expectError(replying, status, code) {
  const reply = await replying;
  assert.deepEqual([reply.status, reply.body.error?.code], [status, code]);
  return reply.body.error;
}

/** How many rows of each kind a client holds, apart from its own user and devices. */
export async function holdingsOf(client) {
  const { user, device, ...shared } = await client.pull();
  const counts = Object.entries(shared).map(([kind, rows]) => [
    kind,
    rows.size,
  ]);
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

export const rowOf = async (client, kind, id) =>
  (await client.pull())[kind].get(id);

/** Gives an owner a camera on a site, with settings and a placement. */
export async function addPlacedCamera(owner) {
  const site = newSite();
  const pairing = newCamera({ siteId: site.recordId });
  const cameraId = pairing.recordId;
  const placement = newPlacement(cameraId);
  await expectAccepted(
    owner,
    site,
    pairing,
    settingsReport(cameraId),
    placement,
  );
  return {
    owner,
    pairing,
    cameraId,
    siteId: site.recordId,
    placementId: placement.recordId,
  };
}

export const ownerWithCamera = async (backend) =>
  addPlacedCamera(await signUp(backend));

export async function sharedCamera(backend, role = "viewer") {
  const scene = await ownerWithCamera(backend);
  const member = await signUp(backend, { proven: true });
  await share(scene.owner, scene.cameraId, member, role);
  return {
    ...scene,
    member,
    memberPath: `/cameras/${scene.cameraId}/members/${member.userId}`,
  };
}

export const greenPicture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: "green" } });
