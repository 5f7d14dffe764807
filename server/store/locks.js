// Every write takes its locks in one order: addresses, cameras, sites, and last
// the heads of the feeds. Within each, they are sorted.
import { pluck, runSql, selectAll, selectEach } from "./rows.js";

async function lockRows(db, kind, condition, bind) {
  if (Object.values(bind).flat().length === 0) return [];
  const query = `${selectAll(db.sequelize.models[kind])} WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`;
  const { rows } = await selectEach(db, { rows: query }, bind);
  return rows;
}

/**
 * One write at a time for an account. The lock is on its address because an
 * invitation can race the sign-up of a user who has no row yet.
 */
export function lockAddresses(db, emails) {
  return runSql(
    db,
    "SELECT pg_advisory_xact_lock(hashtextextended(email, 0)) FROM unnest($1::text[]) AS email",
    [emails.toSorted()],
  );
}

/** While a camera is locked, nobody can change who its members are. */
export async function lockCameras(db, { ids, serials }) {
  const cameras = await lockRows(
    db,
    "camera",
    "id = ANY($ids) OR serial = ANY($serials)",
    { ids, serials },
  );
  const mergedInto = await lockRows(db, "camera", "id = ANY($ids)", {
    ids: pluck(cameras, "mergedInto"),
  });
  return [...cameras, ...mergedInto];
}

/** While a site is locked, nobody can change who sees it or put a camera on it. */
export const lockSites = (db, ids) =>
  lockRows(db, "site", "id = ANY($ids)", { ids });
