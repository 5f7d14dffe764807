import { Op } from "sequelize";
import { now } from "../durations.js";

const NEXT_UNTAKEN = {
  order: ["dueAt"],
  raw: true,
  lock: true,
  skipLocked: true,
};

export function createOutbox(sequelize) {
  const mails = sequelize.models.mail;
  return {
    /** A mail that no other process will take before `retryAt`. */
    takeDueMail: ({ retryAt }) =>
      sequelize.transaction(async (transaction) => {
        const due = { dueAt: { [Op.lte]: now() } };
        const mail = await mails.findOne({
          where: due,
          transaction,
          ...NEXT_UNTAKEN,
        });
        if (mail) {
          await mails.update(
            { dueAt: retryAt },
            { where: { id: mail.id }, transaction },
          );
        }
        return mail;
      }),

    removeMail: (id) => mails.destroy({ where: { id } }),
  };
}
