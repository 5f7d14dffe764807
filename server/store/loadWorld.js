import { createWorld } from "@gloaming/modules/rules";
import { lockAddresses, lockCameras, lockSites } from "./locks.js";
import { readReceipts } from "./receipts.js";
import { findAmong, pluck, runSql } from "./rows.js";

async function findCameraIds(db, scope) {
  const userIds = scope.wholeAccount ? [scope.userId] : [];
  const emails = scope.withInvitations ? scope.emails : [];
  const children = {
    membership: { id: scope.membershipIds, userId: userIds },
    placement: { id: scope.placementIds, byUserId: userIds },
    invite: { id: scope.inviteIds, email: emails },
  };
  const parentsOnly = { attributes: ["cameraId"], group: ["cameraId"] };

  let ids = scope.cameraIds;
  for (const [kind, among] of Object.entries(children)) {
    ids = ids.concat(
      pluck(await findAmong(db, kind, among, parentsOnly), "cameraId"),
    );
  }
  return ids;
}

/**
 * Whether someone still sees a site depends on its other cameras, of which
 * there may be a thousand. One for each person is enough to tell.
 */
async function loadNeighbours(db, sites, cameraIds) {
  if (sites.length === 0) return { cameras: [], memberships: [] };
  const memberships = await runSql(
    db,
    `SELECT DISTINCT ON ("siteId", "userId") memberships.*
     FROM cameras JOIN memberships ON "cameraId" = cameras.id
     WHERE "siteId" = ANY($1) AND cameras.id <> ALL($2)`,
    [pluck(sites, "id"), cameraIds],
  );
  const cameras = await findAmong(db, "camera", {
    id: pluck(memberships, "cameraId"),
  });
  return { cameras, memberships };
}

async function takeLocks(db, scope) {
  await lockAddresses(db, scope.emails);
  const ids = await findCameraIds(db, scope);
  const cameras = await lockCameras(db, { ids, serials: scope.serials });
  const standingOn = scope.withSites ? pluck(cameras, "siteId") : [];
  const sites = await lockSites(db, [...scope.siteIds, ...standingOn]);
  return { cameras, sites };
}

function worldOf(rowsByKind) {
  const base = {};
  for (const [kind, rows] of Object.entries(rowsByKind)) {
    base[kind] = new Map(rows.map((row) => [row.id, row]));
  }
  return createWorld(base);
}

/** Locks what a scope names and then, in later statements that see every commit so far, reads it. */
export async function loadWorld(db, scope) {
  const { cameras, sites } = await takeLocks(db, scope);
  const cameraId = pluck(cameras, "id");
  const withContents = scope.withContents ? cameraId : [];

  const neighbours = await loadNeighbours(db, sites, cameraId);
  const memberships = await findAmong(db, "membership", { cameraId });
  const invites = await findAmong(db, "invite", { cameraId });
  const users = await findAmong(db, "user", {
    email: [...scope.emails, ...pluck(invites, "email")],
  });
  const account = users.filter(({ email }) => email === scope.emails[0]);

  return worldOf({
    user: users,
    device: await findAmong(db, "device", { userId: pluck(account, "id") }),
    site: sites,
    camera: [...cameras, ...neighbours.cameras],
    membership: [...memberships, ...neighbours.memberships],
    invite: invites,
    settings: await findAmong(db, "settings", { id: withContents }),
    placement: await findAmong(db, "placement", { cameraId: withContents }),
    code: await findAmong(db, "code", {
      id: scope.withCodes ? scope.emails : [],
    }),
    receipt: await readReceipts(db, scope),
  });
}
