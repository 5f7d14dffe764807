import { Op } from "sequelize";
import { pluck } from "./rows.js";

/** Reads that need no lock. */
export function createLookups(sequelize) {
  const { camera, deletedSession, invite, membership, photo, placement, user } =
    sequelize.models;
  return {
    ping: () => sequelize.authenticate(),

    findUser: (email) => user.findOne({ where: { email }, raw: true }),

    findDeletedSession: (tokenHash) => deletedSession.findByPk(tokenHash),

    /** Every camera that has had a serial, removed ones too, oldest first. */
    findCameras: (serial) =>
      camera.findAll({ where: { serial }, order: ["createdAt"], raw: true }),

    findAnyClaim: () =>
      camera.findOne({ where: { sealedSecret: { [Op.ne]: null } }, raw: true }),

    async findPhoto(placementId, userId) {
      const placed = await placement.findByPk(placementId);
      const where = { cameraId: placed?.cameraId ?? null, userId };
      if (!(await membership.findOne({ where }))) return undefined;
      return (await photo.findByPk(placementId))?.bytes;
    },

    /** Resolves to their ids. */
    async findInvitesExpiredBy(time, filter) {
      const where = { expiresAt: { [Op.lte]: time }, ...filter };
      return pluck(await invite.findAll({ where, raw: true }), "id");
    },
  };
}
