import { publicRecord } from "./records.js";

export const membershipsOf = (world, cameraId) =>
  world.where("membership", "cameraId", cameraId);

export const membershipOf = (world, cameraId, userId) =>
  membershipsOf(world, cameraId).find(
    (membership) => membership.userId === userId,
  );

const membersOf = (world, cameraId) =>
  membershipsOf(world, cameraId).map(({ userId }) => userId);

/** One by one, since a site can have thousands of cameras and the first often settles a question. */
function* siteAudience(world, site) {
  if (site.deletedAt) return;
  yield site.ownerId;
  for (const { id } of world.where("camera", "siteId", site.id)) {
    yield* membersOf(world, id);
  }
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

/** The ids of the users who may see a record, perhaps with repeats. */
export function audienceOf(world, kind, id) {
  const row = world.get(kind, id);
  return row ? AUDIENCES[kind](world, row) : [];
}

export function recordSeenBy(world, kind, id, userId) {
  for (const viewerId of audienceOf(world, kind, id)) {
    if (viewerId === userId) return publicRecord(kind, world.get(kind, id));
  }
  return null;
}
