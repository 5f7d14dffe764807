import { LIMITS, SYNC_FORMAT } from "@gloaming/modules/rules";
import { passFor } from "../claims/passes.js";
import { ApiError } from "../http/errors.js";
import { readCursor, reasonToReset, writeCursor } from "./cursor.js";

function groupByKind(entries, toPass) {
  const changes = {};
  const tombstones = {};
  for (const [kind, id, record] of entries) {
    if (record) {
      (changes[kind] ??= []).push(kind === "pass" ? toPass(record) : record);
    } else (tombstones[kind] ??= []).push(id);
  }
  return { changes, tombstones };
}

/** One page of what changed for a user since a cursor. */
export async function pull(
  services,
  session,
  { since, limit = LIMITS.rowsPerPage },
) {
  const cursor = readCursor(since);
  const feed = await services.store.readFeed(session, cursor, limit);
  if (!feed) throw new ApiError("signedOut");

  const reset = reasonToReset(cursor, feed);
  if (reset) return { ...(await pull(services, session, { limit })), reset };

  const { head, entries, lastSeq } = feed;
  const more = entries.length === limit && lastSeq < head.seq;
  return {
    format: SYNC_FORMAT,
    cursor: writeCursor(more ? lastSeq : head.seq, head),
    more,
    reset: null,
    ...groupByKind(entries, (grant) =>
      passFor(services.vault, grant, session.deviceId),
    ),
  };
}
