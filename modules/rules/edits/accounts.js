import { nameOf } from "./invites.js";
import { endMembership, revokePasses } from "./revocations.js";
import { ACCEPTED, refuse } from "./verdicts.js";
import { conflicts, withFields } from "./versions.js";

/** Other people see a user's name on memberships and invitations, never the user's record. */
function spreadName(world, user) {
  for (const { id, role, cameraId } of world.where(
    "membership",
    "userId",
    user.id,
  )) {
    world.patch("membership", id, { displayName: user.displayName });
    if (role !== "owner") continue;
    for (const invite of world.where("invite", "cameraId", cameraId)) {
      world.patch("invite", invite.id, { invitedBy: nameOf(user) });
    }
  }
}

export function updateUser(world, edit, actor) {
  const user = world.get("user", edit.recordId);
  if (user?.id !== actor.userId) return refuse("noAccess");
  if (conflicts(user, edit, actor)) return refuse("conflict");

  spreadName(world, world.put("user", withFields(user, edit.fields, actor)));
  return ACCEPTED;
}

export function updateDevice(world, { recordId, fields }, { deviceId }) {
  if (world.get("device", recordId)?.id !== deviceId) return refuse("noAccess");
  world.patch("device", deviceId, fields);
  return ACCEPTED;
}

export function removeDevice(world, { recordId }, { userId, deviceId }) {
  const device = world.get("device", recordId);
  if (device?.userId !== userId) return refuse("noAccess");

  world.remove("device", recordId);
  // A phone that signs itself out erases its passes. A lost one still holds them.
  if (recordId !== deviceId) {
    for (const { cameraId } of world.where("membership", "userId", userId)) {
      revokePasses(world, cameraId, { device: recordId });
    }
  }
  return ACCEPTED;
}

function removeWhere(world, kind, field, value) {
  for (const { id } of world.where(kind, field, value)) world.remove(kind, id);
}

function eraseCamera(world, cameraId) {
  for (const kind of ["membership", "invite", "placement"]) {
    removeWhere(world, kind, "cameraId", cameraId);
  }
  world.remove("settings", cameraId);
  world.remove("camera", cameraId);
}

export function removeUser(world, edit, { userId }) {
  for (const { id } of world.where("camera", "ownerId", userId)) {
    eraseCamera(world, id);
  }
  for (const membership of world.where("membership", "userId", userId)) {
    endMembership(world, membership);
  }
  for (const { id } of world.where("placement", "byUserId", userId)) {
    world.patch("placement", id, { byUserId: null });
  }
  removeWhere(world, "invite", "email", world.get("user", userId).email);
  removeWhere(world, "site", "ownerId", userId);
  removeWhere(world, "device", "userId", userId);
  world.remove("user", userId);
  return ACCEPTED;
}
