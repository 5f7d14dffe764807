import { Op } from "sequelize";
import { now } from "../durations.js";
import { findRows, pluck, runSql } from "./rows.js";

const FIND_SESSION = `
  SELECT devices.id AS "deviceId", "userId", email, "tokenHash", "lastSyncAt", "codeEnteredAt"
  FROM devices JOIN users ON users.id = "userId" WHERE "tokenHash" = $1`;

const FIND_PHOTO = `
  SELECT bytes FROM photos JOIN placements USING (id) JOIN memberships USING ("cameraId")
  WHERE photos.id = $1 AND "userId" = $2`;

const first = async (finding) => (await finding)[0];

/** Reads that need no lock. */
export const createLookups = (db) => ({
  ping: () => runSql(db, "SELECT 1"),

  findSession: (tokenHash) => first(runSql(db, FIND_SESSION, [tokenHash])),

  findUser: (email) => first(findRows(db, "user", { email })),

  /** Every camera that has had a serial, removed ones too, oldest first. */
  findCameras: (serial) =>
    findRows(db, "camera", { serial }, { order: ["createdAt"] }),

  findAnyClaim: () =>
    first(
      findRows(db, "camera", { sealedSecret: { [Op.ne]: null } }, { limit: 1 }),
    ),

  async findPhoto(placementId, memberId) {
    const photo = await first(runSql(db, FIND_PHOTO, [placementId, memberId]));
    return photo?.bytes;
  },

  async findLapsedInviteIds() {
    const lapsed = { status: "pending", expiresAt: { [Op.lte]: now() } };
    return pluck(await findRows(db, "invite", lapsed), "id");
  },
});
