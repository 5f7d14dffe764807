import { findCamera } from "./access.js";
import { saveCameraFields } from "./cameras.js";
import { newMembership } from "./members.js";
import { recoverRevocations } from "./revocations.js";
import { isOwnSite } from "./sites.js";
import { ACCEPTED, refuse } from "./verdicts.js";
import { firstVersion } from "./versions.js";

const freshClaim = ({ claimNumber, sealedSecret = null }) => ({
  claimNumber,
  sealedSecret,
  revoked: [],
  revocationList: null,
  revocationCount: 0,
  revocationsDelivered: 0,
});

/** A pairing is never lost for the sake of a site that has gone meanwhile. */
const chosenAtPairing = (world, fields, actor) => ({
  name: fields.name,
  siteId: isOwnSite(world, fields.siteId, actor) ? fields.siteId : null,
  wifiMode: fields.wifiMode,
  wifiSsid: fields.wifiSsid,
  address: fields.address,
});

const newCamera = (world, { recordId, fields }, actor) => ({
  id: recordId,
  serial: fields.serial,
  ownerId: actor.userId,
  model: fields.model,
  firmware: fields.firmware,
  lastSeenAt: null,
  lastStatus: null,
  deletedAt: null,
  mergedInto: null,
  ...chosenAtPairing(world, fields, actor),
  ...freshClaim(fields),
  ...firstVersion(actor.now),
});

/** A newer claim replaces the stored one. The same claim can only fill in what is missing. */
function takeClaim(world, camera, fields) {
  const { claimNumber, sealedSecret, revoked } = fields;
  if (claimNumber < camera.claimNumber) return;

  if (claimNumber > camera.claimNumber) {
    world.patch("camera", camera.id, freshClaim(fields));
  } else if (sealedSecret && !camera.sealedSecret) {
    world.patch("camera", camera.id, { sealedSecret });
  }
  if (revoked) recoverRevocations(world, camera.id, revoked);
}

function register(world, edit, actor) {
  const id = edit.fields.membershipId ?? edit.recordId;
  if (world.get("membership", id)) return refuse("invalid");

  const camera = world.put("camera", newCamera(world, edit, actor));
  const owner = { id, cameraId: camera.id, role: "owner" };
  world.put("membership", newMembership(world, owner, actor));
  takeClaim(world, camera, edit.fields);
  return ACCEPTED;
}

function pairAgain(world, camera, edit, actor) {
  const { recordId, fields } = edit;
  if (!world.get("camera", recordId)) {
    world.put("camera", {
      ...newCamera(world, edit, actor),
      siteId: null,
      sealedSecret: null,
      deletedAt: actor.now,
      mergedInto: camera.id,
    });
  }
  const isOutdated = fields.resent || fields.claimNumber < camera.claimNumber;
  if (!isOutdated) {
    saveCameraFields(
      world,
      camera,
      chosenAtPairing(world, fields, actor),
      actor,
    );
    world.patch("camera", camera.id, { firmware: fields.firmware });
  }
  takeClaim(world, camera, fields);
  return ACCEPTED;
}

export function addCamera(world, edit, actor) {
  const { serial } = edit.fields;
  const named = findCamera(world, edit.recordId);
  if (named && named.serial !== serial) return refuse("noAccess");
  if (named?.deletedAt) return refuse("removed");

  const registered = world
    .where("camera", "serial", serial)
    .find(({ deletedAt }) => !deletedAt);
  if (!registered) return register(world, edit, actor);
  if (registered.ownerId !== actor.userId) return refuse("serialTaken");
  return pairAgain(world, registered, edit, actor);
}
