import { findRows } from "./rows.js";

/** The verdicts already given on any of a user's edits. */
export async function readReceipts(db, { userId, editIds }) {
  if (editIds.length === 0) return [];
  return findRows(db, "receipt", { userId, id: editIds });
}
