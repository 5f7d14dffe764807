import { createWorld } from "@gloaming/modules/rules";
import { lockAddresses, lockCameras, lockSites } from "./locks.js";
import { findWithAny, pluck, selectAll, selectEach } from "./rows.js";

async function findParents(db, kind, valuesByField) {
  const oneEach = { attributes: ["cameraId"], group: ["cameraId"] };
  return pluck(await findWithAny(db, kind, valuesByField, oneEach), "cameraId");
}

async function findCameraIds(db, scope) {
  const userId = scope.wholeAccount ? [scope.userId] : [];
  const email = scope.withInvitations ? scope.emails : [];
  return scope.cameraIds.concat(
    await findParents(db, "membership", { id: scope.membershipIds, userId }),
    await findParents(db, "placement", {
      id: scope.placementIds,
      byUserId: userId,
    }),
    await findParents(db, "invite", { id: scope.inviteIds, email }),
  );
}

async function takeLocks(db, scope) {
  await lockAddresses(db, scope.emails);
  const ids = await findCameraIds(db, scope);
  const camera = await lockCameras(db, { ids, serials: scope.serials });
  const standingOn = scope.withSites ? pluck(camera, "siteId") : [];
  const site = await lockSites(db, [...scope.siteIds, ...standingOn]);
  return { camera, site };
}

const rowsWhere = (db, kind, condition) =>
  `${selectAll(db.sequelize.models[kind])} WHERE ${condition}`;

/** One statement: a `findAll` for each kind takes two to four times as long. */
function loadRelated(db, scope, cameraIds) {
  const { emails, editIds, userId = null } = scope;
  const ofCameras = `"cameraId" = ANY($cameraIds)`;
  const invitees = `ARRAY(SELECT email FROM invites WHERE ${ofCameras})`;
  const queries = {
    user: rowsWhere(db, "user", `email = ANY($emails || ${invitees})`),
    device: rowsWhere(
      db,
      "device",
      `"userId" = (SELECT id FROM users WHERE email = $writer)`,
    ),
    membership: rowsWhere(db, "membership", ofCameras),
    invite: rowsWhere(db, "invite", ofCameras),
    receipt: rowsWhere(
      db,
      "receipt",
      `"userId" = $userId AND id = ANY($editIds)`,
    ),
  };
  if (scope.withContents) {
    queries.settings = rowsWhere(db, "settings", "id = ANY($cameraIds)");
    queries.placement = rowsWhere(db, "placement", ofCameras);
  }
  if (scope.withCodes) queries.code = rowsWhere(db, "code", "id = $writer");

  const writer = emails[0] ?? null;
  return selectEach(db, queries, {
    cameraIds,
    emails,
    writer,
    userId,
    editIds,
  });
}

/**
 * Whether someone still sees a site depends on its other cameras, of which
 * there may be a thousand. One for each person is enough to tell.
 */
async function loadNeighbours(db, siteIds, cameraIds) {
  if (siteIds.length === 0) return {};
  const oneEach = (column) => `id IN (
    SELECT DISTINCT ON ("siteId", "userId") ${column}
    FROM cameras JOIN memberships ON "cameraId" = cameras.id
    WHERE "siteId" = ANY($siteIds) AND cameras.id <> ALL($cameraIds)
    ORDER BY "siteId", "userId", cameras.id)`;
  const queries = {
    camera: rowsWhere(db, "camera", oneEach("cameras.id")),
    membership: rowsWhere(db, "membership", oneEach("memberships.id")),
  };
  return selectEach(db, queries, { siteIds, cameraIds });
}

/** Locks what a scope names and then, in later statements that see every commit so far, reads the rest. */
export async function loadWorld(db, scope) {
  const locked = await takeLocks(db, scope);
  const cameraIds = pluck(locked.camera, "id");
  const related = await loadRelated(db, scope, cameraIds);
  const neighbours = await loadNeighbours(
    db,
    pluck(locked.site, "id"),
    cameraIds,
  );

  const base = {};
  for (const [kind, rows] of [locked, related, neighbours].flatMap(
    Object.entries,
  )) {
    base[kind] ??= new Map();
    for (const row of rows) base[kind].set(row.id, row);
  }
  return createWorld(base);
}
