import { randomBytes } from "node:crypto";
import { runSql } from "./rows.js";

const NONCE_BYTES = 9;

// A head stays locked until the commit, so a user's numbers appear in the order
// of their commits and no slow transaction can land behind a cursor.
const PUBLISH = `
  WITH entry AS (
    SELECT *, row_number() OVER (PARTITION BY "userId" ORDER BY place DESC) - 1 AS "fromEnd"
    FROM unnest($1::uuid[], $2::text[], $3::uuid[], $4::boolean[])
      WITH ORDINALITY AS given ("userId", kind, id, gone, place)
  ), head AS (
    INSERT INTO heads ("userId", seq, nonce)
    SELECT "userId", count(*), $5 FROM entry GROUP BY "userId" ORDER BY "userId"
    ON CONFLICT ("userId") DO UPDATE SET seq = heads.seq + excluded.seq, nonce = excluded.nonce
    RETURNING *
  ), issued AS (
    INSERT INTO commits ("userId", seq, nonce, "createdAt")
    SELECT "userId", seq, nonce, now() FROM head
  )
  INSERT INTO feed ("userId", kind, id, seq, gone)
  SELECT "userId", kind, id, seq - "fromEnd", gone FROM entry JOIN head USING ("userId")
  ON CONFLICT ("userId", kind, id) DO UPDATE SET seq = excluded.seq, gone = excluded.gone`;

/** Moves each entry's pointer to the end of its user's feed. */
export async function publish(db, entries) {
  if (entries.length === 0) return;
  const columns = ["userId", "kind", "id", "gone"].map((field) =>
    entries.map((entry) => entry[field]),
  );
  await runSql(db, PUBLISH, [
    ...columns,
    randomBytes(NONCE_BYTES).toString("base64url"),
  ]);
}
