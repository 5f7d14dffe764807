import { Op } from "sequelize";
import { now } from "../durations.js";
import { pluck, runSql } from "./rows.js";

const FIND_PHOTO = `
  SELECT bytes FROM photos JOIN placements USING (id) JOIN memberships USING ("cameraId")
  WHERE photos.id = $1 AND "userId" = $2`;

/** Reads that need no lock. */
export function createLookups(sequelize) {
  const { camera, invite, user } = sequelize.models;
  return {
    ping: () => sequelize.authenticate(),

    findUser: (email) => user.findOne({ where: { email }, raw: true }),

    /** Every camera that has had a serial, removed ones too, oldest first. */
    findCameras: (serial) =>
      camera.findAll({ where: { serial }, order: ["createdAt"], raw: true }),

    findAnyClaim: () =>
      camera.findOne({ where: { sealedSecret: { [Op.ne]: null } }, raw: true }),

    async findPhoto(placementId, memberId) {
      const [photo] = await runSql({ sequelize }, FIND_PHOTO, [
        placementId,
        memberId,
      ]);
      return photo?.bytes;
    },

    async findLapsedInviteIds() {
      const where = { status: "pending", expiresAt: { [Op.lte]: now() } };
      return pluck(await invite.findAll({ where, raw: true }), "id");
    },
  };
}
