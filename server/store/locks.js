// Every write takes its locks in one order: addresses, cameras, sites, and last
// the heads of the feeds. Within each, they are sorted.
import { Transaction } from "sequelize";
import { findWithAny, pluck, runSql } from "./rows.js";

const { NO_KEY_UPDATE } = Transaction.LOCK;

const lockRows = (db, kind, valuesByField) =>
  findWithAny(db, kind, valuesByField, { order: ["id"], lock: NO_KEY_UPDATE });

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
  const cameras = await lockRows(db, "camera", { id: ids, serial: serials });
  const mergedInto = await lockRows(db, "camera", {
    id: pluck(cameras, "mergedInto"),
  });
  return [...cameras, ...mergedInto];
}

/** While a site is locked, nobody can change who sees it or put a camera on it. */
export const lockSites = (db, ids) => lockRows(db, "site", { id: ids });
