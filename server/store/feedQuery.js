import { RECORD_FIELDS } from "@gloaming/modules/rules";
import { GRANT_FIELDS } from "../claims/passes.js";
import { columnsOf } from "./rows.js";

/** For each kind, the query for the record that a feed entry points at. */
function recordQueries(models) {
  const queries = {
    pass: `
      SELECT ${columnsOf(models.camera, GRANT_FIELDS)}, memberships.id AS membership, role
      FROM cameras JOIN memberships ON "cameraId" = cameras.id
      WHERE cameras.id = feed.id AND memberships."userId" = feed."userId"`,
  };
  for (const [kind, fields] of Object.entries(RECORD_FIELDS)) {
    const model = models[kind];
    queries[kind] =
      `SELECT ${columnsOf(model, fields)} FROM ${model.tableName} WHERE id = feed.id`;
  }
  return queries;
}

/**
 * Selects `{head, issuedNonce, lastSeq, entries: [[kind, id, record]]}` for a user,
 * token hash, cursor's head, position and limit, or nothing if the session has
 * ended. One statement sees one moment, so all of these always agree.
 */
export function feedQuery(models) {
  const cases = Object.entries(recordQueries(models)).map(
    ([kind, query]) =>
      `WHEN kind = '${kind}' THEN (SELECT to_json(record) FROM (${query}) AS record)`,
  );
  return `
    SELECT to_json(heads) AS head, page.*,
      (SELECT nonce FROM commits WHERE "userId" = $1 AND seq = $3) AS "issuedNonce"
    FROM heads, (
      SELECT max(seq)::float8 AS "lastSeq",
        coalesce(json_agg(json_build_array(kind, id, record) ORDER BY seq), '[]') AS entries
      FROM (
        SELECT seq, kind, id, CASE WHEN gone THEN NULL ${cases.join("\n")} END AS record
        FROM feed WHERE "userId" = $1 AND seq > $4 ORDER BY seq LIMIT $5
      ) AS entry
    ) AS page
    WHERE "userId" = $1 AND EXISTS (SELECT FROM devices WHERE "tokenHash" = $2)`;
}
