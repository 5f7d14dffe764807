import { membershipOf } from "../audience.js";
import { isDemotion } from "../roles.js";
import { onCamera } from "./access.js";
import { endMembership, revokePasses } from "./revocations.js";
import { ACCEPTED, refuse } from "./verdicts.js";

export function newMembership(world, { id, cameraId, role }, { userId, now }) {
  // A phone can pair a camera before its first pull has brought the user.
  const { email = null, displayName = null } = world.get("user", userId) ?? {};
  return { id, cameraId, userId, role, email, displayName, createdAt: now };
}

export const changeRole = onCamera("share", (world, camera, { fields }) => {
  const membership = membershipOf(world, camera.id, fields.userId);
  if (!membership) return refuse("removed");
  if (membership.role === "owner") return refuse("ownerStays");

  world.patch("membership", membership.id, { role: fields.role });
  if (isDemotion(membership.role, fields.role)) {
    revokePasses(world, camera.id, { membership: membership.id });
  }
  return ACCEPTED;
});

function dropMember(world, camera, { fields }) {
  const membership = membershipOf(world, camera.id, fields.userId);
  if (membership?.role === "owner") return refuse("ownerStays");
  if (membership) endMembership(world, membership);
  return ACCEPTED;
}

export function removeMember(world, edit, actor) {
  const isLeaving = edit.fields.userId === actor.userId;
  return onCamera(isLeaving ? "view" : "share", dropMember)(world, edit, actor);
}
