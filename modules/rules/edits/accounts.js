import { endMembership, revokePasses } from "./revocations.js";
import { ACCEPTED, refuse } from "./verdicts.js";
import { conflicts, withFields } from "./versions.js";

export function updateUser(world, edit, actor) {
  const user = world.get("user", edit.recordId);
  if (user?.id !== actor.userId) return refuse("noAccess");
  if (conflicts(user, edit, actor)) return refuse("conflict");

  world.put("user", withFields(user, edit.fields, actor));
  return ACCEPTED;
}

export function updateDevice(world, { recordId, fields }, { deviceId }) {
  if (world.get("device", recordId)?.id !== deviceId) return refuse("noAccess");
  world.patch("device", deviceId, fields);
  return ACCEPTED;
}

export function removeDevice(world, { recordId }, { userId }) {
  const device = world.get("device", recordId);
  if (device?.userId !== userId) return refuse("noAccess");

  world.remove("device", recordId);
  // Also when it signs itself out: an intruder would do that, and keep the passes.
  for (const { cameraId } of world.where("membership", "userId", userId)) {
    revokePasses(world, cameraId, { device: recordId });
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
