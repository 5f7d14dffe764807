import { RECORD_FIELDS } from "@gloaming/modules/rules";
import { DataTypes } from "sequelize";
import { GRANT_FIELDS } from "../claims/passes.js";
import { runSql } from "./rows.js";

const ISO_TIME = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

function columnList(model, fields) {
  const column = (field) => {
    const name = `${model.tableName}."${field}"`;
    const isTime = model.getAttributes()[field].type instanceof DataTypes.DATE;
    return isTime
      ? `to_char(${name} AT TIME ZONE 'UTC', ${ISO_TIME}) AS "${field}"`
      : name;
  };
  return fields.map(column).join(", ");
}

/** For each kind, the query for the record that a feed entry points at. */
function recordQueries(models) {
  const queries = {
    pass: `
      SELECT ${columnList(models.camera, GRANT_FIELDS)}, memberships.id AS membership, role
      FROM cameras JOIN memberships ON "cameraId" = cameras.id
      WHERE cameras.id = feed.id AND memberships."userId" = feed."userId"`,
  };
  for (const [kind, fields] of Object.entries(RECORD_FIELDS)) {
    const model = models[kind];
    queries[kind] =
      `SELECT ${columnList(model, fields)} FROM ${model.tableName} WHERE id = feed.id`;
  }
  return queries;
}

function pageQuery(models) {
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

/**
 * Reads a page as `{head, issuedNonce, lastSeq, entries: [[kind, id, record]]}`, or
 * nothing if the session has ended. One statement sees one moment, so the
 * session, the pointers and their records always agree.
 */
export function createFeedReader(sequelize) {
  const query = pageQuery(sequelize.models);
  return async ({ userId, tokenHash }, { seq, position }, limit) => {
    const [page] = await runSql({ sequelize }, query, [
      userId,
      tokenHash,
      seq,
      position,
      limit,
    ]);
    return page;
  };
}
