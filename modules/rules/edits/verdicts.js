export const SERIAL_TAKEN_MESSAGE =
  "This camera belongs to another account. Ask the owner to share it.";

const REFUSALS = {
  forbidden: [403, "Your role doesn't allow this. Ask the camera's owner."],
  noAccess: [403, "This was removed, or is no longer shared with you."],
  conflict: [409, "This was changed on another phone first."],
  serialTaken: [409, SERIAL_TAKEN_MESSAGE],
  siteInUse: [409, "This site still has cameras. Move them off it first."],
  siteGone: [409, "That site was deleted. Choose another one."],
  removed: [409, "This was removed on another phone."],
  alreadyMember: [409, "That person already has access to this camera."],
  inviteClosed: [409, "This invitation is no longer open."],
  inviteExpired: [409, "This invitation has expired. Ask for a new one."],
  ownerStays: [409, "The owner always keeps full access to their camera."],
  limit: [422, "This camera can't hold any more of these."],
  invalid: [422, "This change can't be saved."],
};

export const ACCEPTED = Object.freeze({ outcome: "accepted" });

export function refuse(code, reason) {
  const [status, message] = REFUSALS[code];
  return {
    outcome: "rejected",
    status,
    code,
    message: reason ?? message,
    current: null,
  };
}
