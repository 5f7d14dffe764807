import assert from "node:assert/strict";
import jwt from "jsonwebtoken";

const MY_CAMERAS = `SELECT "cameraId" FROM memberships WHERE "userId" = $1`;

// Straight from the tables, so that it does not share a mistake with the feed.
const VISIBLE_IDS = {
  camera: `SELECT id FROM cameras WHERE id IN (${MY_CAMERAS}) AND "deletedAt" IS NULL`,
  settings: `SELECT id FROM settings WHERE id IN (${MY_CAMERAS})`,
  placement: `SELECT id FROM placements WHERE "cameraId" IN (${MY_CAMERAS})`,
  membership: `SELECT id FROM memberships WHERE "cameraId" IN (${MY_CAMERAS})`,
  site: `SELECT id FROM sites WHERE "deletedAt" IS NULL AND ("ownerId" = $1
    OR id IN (SELECT "siteId" FROM cameras WHERE id IN (${MY_CAMERAS})))`,
};

/** The server's feed holds exactly what the user may see. */
export async function checkFeed(cluster, userId, served) {
  for (const [kind, sql] of Object.entries(VISIBLE_IDS)) {
    const visible = await cluster.query(sql, [userId]);
    assert.deepEqual(
      new Set(served[kind].keys()),
      new Set(visible.map(({ id }) => id)),
      `The feed misses or leaks a ${kind}`,
    );
  }
  const open = [...served.placement.values()].filter((row) => !row.removedAt);
  const placed = [...served.placement.values()].map((row) => row.cameraId);
  assert.equal(open.length, new Set(placed).size, "Not one open placement");
}

/** A phone holds what the server has for its user, and nothing that it has lost. */
export async function checkDevice({ account, phone }, served, journal) {
  const { rows, waiting, status } = phone.state();
  assert.deepEqual([status.phase, waiting], ["synced", []]);
  // A device's record changes with each sync, so those are never all level.
  const { device, ...compared } = rows;
  for (const [kind, held] of Object.entries(compared)) {
    assert.deepEqual(held, served[kind], `A phone differs in its ${kind} rows`);
  }

  const grantOf = (token) => token && { ...jwt.decode(token), device: null };
  for (const pair of journal.sentTo) {
    const [userId, cameraId] = pair.split(" ");
    if (userId !== account.userId) continue;
    assert.deepEqual(
      grantOf(await phone.cloud.passFor(cameraId)),
      grantOf(served.pass.get(cameraId)?.token ?? null),
      "A phone holds the wrong pass",
    );
  }
}

/** Each edit got one verdict. */
export function checkVerdicts({ shown, answered }) {
  for (const id of shown) assert.ok(answered.has(id), "An edit was never sent");
  for (const { edit, verdicts } of answered.values()) {
    assert.equal(verdicts.size, 1, `A ${edit.type} was judged twice`);
  }
}

/** Nobody was sent a camera they were never offered. One paired twice may be offered by either id. */
export async function checkLeaks(cluster, { sentTo, offeredTo }) {
  for (const pair of sentTo) {
    if (offeredTo.has(pair)) continue;
    const [userId, cameraId] = pair.split(" ");
    const otherIds = await cluster.query(
      `SELECT id FROM cameras WHERE "mergedInto" = $1`,
      [cameraId],
    );
    assert.ok(
      otherIds.some(({ id }) => offeredTo.has(`${userId} ${id}`)),
      "A camera leaked",
    );
  }
}

const TABLES = {
  user: "users",
  site: "sites",
  camera: "cameras",
  placement: "placements",
};

/** What was accepted took effect once, and what was refused never did. */
export async function checkEffects(cluster, { answered }) {
  for (const [kind, table] of Object.entries(TABLES)) {
    const edits = [...answered.values()].filter(({ edit }) =>
      edit.type.startsWith(`${kind}.`),
    );
    const ids = [...new Set(edits.map(({ edit }) => edit.recordId))];
    const rows = await cluster.query(
      `SELECT * FROM ${table} WHERE id = ANY($1)`,
      [ids],
    );
    for (const id of ids) {
      const accepted = edits
        .filter(
          ({ edit, verdicts }) =>
            edit.recordId === id && verdicts.has("accepted"),
        )
        .map(({ edit }) => edit);
      checkRecord(
        kind,
        rows.find((row) => row.id === id),
        accepted,
      );
    }
  }
}

function checkRecord(kind, row, accepted) {
  const countOf = (verb) =>
    accepted.filter(({ type }) => type === `${kind}.${verb}`).length;

  const shouldExist = kind === "user" || countOf("add") > 0;
  assert.equal(Boolean(row), shouldExist, `A ${kind} was lost or made up`);
  if (countOf("remove") > 0) assert.ok(row.deletedAt, `A ${kind} came back`);
  // These have one field to edit, and no two edits give it the same value.
  if (row && ["user", "site"].includes(kind)) {
    assert.equal(
      row.version,
      1 + countOf("update"),
      `A ${kind}'s edit was lost or applied twice`,
    );
  }
}
