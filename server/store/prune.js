import { LIMITS } from "@gloaming/modules/rules";
import { Op } from "sequelize";
import { ago, DAY, SESSION_LIFE } from "../durations.js";
import { runSql } from "./rows.js";

const TOMBSTONE_LIFE = 90 * DAY;
// A phone can repeat an edit for as long as its session lasts, and after signing in again.
const RECEIPT_LIFE = 2 * SESSION_LIFE;
const MAIL_LIFE = LIMITS.inviteDays * DAY;

// One statement, so no pull finds a tombstone gone and the floor not yet raised.
// A head that a write holds is left for next time.
const RAISE_FLOORS = `
  WITH due AS (
    SELECT "userId", old.seq FROM heads JOIN (
      SELECT "userId", max(seq) AS seq FROM commits WHERE "createdAt" < $1 GROUP BY "userId"
    ) AS old USING ("userId")
    WHERE old.seq > floor FOR UPDATE OF heads SKIP LOCKED
  ), raised AS (
    UPDATE heads SET floor = due.seq FROM due WHERE heads."userId" = due."userId"
  ), forgotten AS (
    DELETE FROM commits USING due WHERE commits."userId" = due."userId" AND commits.seq < due.seq
  )
  DELETE FROM feed USING due WHERE feed."userId" = due."userId" AND gone AND feed.seq <= due.seq`;

const olderThan = (duration) => ({ [Op.lt]: ago(duration) });

/** Phones never see a token's hash, so clearing it publishes nothing. */
export async function clearSessions(sequelize, where) {
  const open = { tokenHash: { [Op.ne]: null }, ...where };
  const [count] = await sequelize.models.device.update(
    { tokenHash: null },
    { where: open },
  );
  return count;
}

export async function prune(sequelize) {
  const { code, deletedSession, mail, rateLimit, receipt } = sequelize.models;
  await runSql({ sequelize }, RAISE_FLOORS, [ago(TOMBSTONE_LIFE)]);
  await receipt.destroy({ where: { createdAt: olderThan(RECEIPT_LIFE) } });
  await mail.destroy({ where: { createdAt: olderThan(MAIL_LIFE) } });
  await code.destroy({ where: { expiresAt: olderThan(0) } });
  await rateLimit.destroy({ where: { expire: { [Op.lt]: Date.now() } } });
  await deletedSession.destroy({
    where: { createdAt: olderThan(SESSION_LIFE) },
  });
  await clearSessions(sequelize, { lastSyncAt: olderThan(SESSION_LIFE) });
}
