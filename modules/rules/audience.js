import { publicRecord } from "./records.js";

export const membershipsOf = (world, cameraId) =>
  world.where("membership", "cameraId", cameraId);

export const membershipOf = (world, cameraId, userId) =>
  membershipsOf(world, cameraId).find(
    (membership) => membership.userId === userId,
  );

const membersOf = (world, cameraId) =>
  membershipsOf(world, cameraId).map(({ userId }) => userId);

function siteAudience(world, site) {
  if (site.deletedAt) return [];
  const cameras = world.where("camera", "siteId", site.id);
  return [site.ownerId, ...cameras.flatMap(({ id }) => membersOf(world, id))];
}

function inviteAudience(world, invite) {
  const owners = membershipsOf(world, invite.cameraId)
    .filter(({ role }) => role === "owner")
    .map(({ userId }) => userId);
  const [invitee] = world.where("user", "email", invite.email);
  const isOffered = invite.status === "pending" && invitee?.emailProven;
  return isOffered ? [...owners, invitee.id] : owners;
}

const AUDIENCES = {
  user: (world, user) => [user.id],
  device: (world, device) => [device.userId],
  site: siteAudience,
  camera: (world, camera) => membersOf(world, camera.id),
  settings: (world, settings) => membersOf(world, settings.id),
  placement: (world, placement) => membersOf(world, placement.cameraId),
  membership: (world, membership) => membersOf(world, membership.cameraId),
  invite: inviteAudience,
};

/** The ids of the users who may see a record. */
export function audienceOf(world, kind, id) {
  const row = world.get(kind, id);
  return new Set(row && AUDIENCES[kind](world, row));
}

export function recordSeenBy(world, kind, id, userId) {
  const maySee = audienceOf(world, kind, id).has(userId);
  return maySee ? publicRecord(kind, world.get(kind, id)) : null;
}
