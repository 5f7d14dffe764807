import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { share } from "../../test/support/accounts.js";
import {
  edit,
  settingsReport,
  statusReport,
} from "../../test/support/edits.js";

const toMb = (bytes = 0) => Math.round(bytes / 1e6);

export async function pushEdits(account, ...edits) {
  for (const { outcome, message } of await account.push(...edits)) {
    assert.equal(outcome, "accepted", message);
  }
}

function reportsOf(camera, cameraId, seenAtMs) {
  const {
    batteryPct,
    temperatureC,
    card,
    settings,
    settingsVersion,
    claimNumber,
  } = camera.describe();
  return [
    statusReport(cameraId, {
      batteryPct,
      temperatureC,
      sdTotalMb: toMb(card?.totalBytes),
      sdUsedMb: toMb(card?.usedBytes),
      reportedAt: new Date(seenAtMs).toISOString(),
    }),
    settingsReport(cameraId, {
      ...settings,
      version: settingsVersion,
      claimNumber,
    }),
  ];
}

/** Does what pairing does. With the server's `record` of the camera, it outbids that claim. */
export async function register(account, camera, record, seenAtMs = Date.now()) {
  const {
    id = randomUUID(),
    name,
    siteId,
    claimNumber: knownClaim = 0,
  } = record;
  let claim;
  do {
    claim = camera.claim({ membershipId: id, deviceId: account.deviceId });
  } while (claim.claimNumber <= knownClaim);
  if (record.wifiMode === "network") camera.joinNetwork();

  const { serial, model, firmware, wifi } = camera.describe();
  const pairing = edit("camera.add", id, {
    serial,
    name,
    siteId,
    model,
    firmware,
    wifiMode: wifi.mode,
    wifiSsid: wifi.ssid,
    address: wifi.origin,
    claimNumber: claim.claimNumber,
    claimSecret: claim.secret,
  });
  await pushEdits(account, pairing, ...reportsOf(camera, id, seenAtMs));
  return id;
}

/** Starts a camera that is already the account's. `network` puts it on the local network. */
export async function giveCamera(
  stack,
  account,
  { name = "Badger sett", siteId, network, ...options } = {},
) {
  const camera = await stack.farm.add(options);
  const wifiMode = network ? "network" : "hotspot";
  const cameraId = await register(account, camera, { name, siteId, wifiMode });
  return { cameraId, camera };
}

export const shareCamera = (stack, { owner, cameraId, member, role }) =>
  share(owner, cameraId, member, role);
