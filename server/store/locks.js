// Every write takes its locks in one order: addresses, cameras, sites, and last
// the heads of the feeds. Within each, they are sorted.
import { Transaction } from "sequelize";
import { findAmong, pluck, runSql } from "./rows.js";

const IN_ID_ORDER = { order: ["id"], lock: Transaction.LOCK.NO_KEY_UPDATE };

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
  const cameras = await findAmong(
    db,
    "camera",
    { id: ids, serial: serials },
    IN_ID_ORDER,
  );
  const mergedInto = await findAmong(
    db,
    "camera",
    { id: pluck(cameras, "mergedInto") },
    IN_ID_ORDER,
  );
  return [...cameras, ...mergedInto];
}

/** While a site is locked, nobody can change who sees it or put a camera on it. */
export const lockSites = (db, ids) =>
  findAmong(db, "site", { id: ids }, IN_ID_ORDER);
