import {
  convertRowsToColumns,
  LIMITS,
  SYNC_FORMAT,
} from "@gloaming/modules/rules";
import { mapValues } from "es-toolkit/object";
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

/** Returns up to `limit` changes after the cursor `since`. `layout` is "rows" or "columns". */
export async function pullPage(
  services,
  session,
  { since, layout, limit = LIMITS.rowsPerPage },
) {
  const cursor = readCursor(since);
  const feed = await services.store.readFeed(session, cursor, limit);
  if (!feed) throw new ApiError("signedOut");

  const reset = reasonToReset(cursor, feed);
  if (reset) {
    const firstPage = await pullPage(services, session, { layout, limit });
    return { ...firstPage, reset };
  }

  const { head, entries, lastSeq } = feed;
  const more = entries.length === limit && lastSeq < head.seq;
  const { changes, tombstones } = groupByKind(entries, (grant) =>
    passFor(services.vault, grant, session.deviceId),
  );
  return {
    format: SYNC_FORMAT,
    cursor: writeCursor(more ? lastSeq : head.seq, head),
    more,
    reset: null,
    changes:
      layout === "columns" ? mapValues(changes, convertRowsToColumns) : changes,
    tombstones,
  };
}
