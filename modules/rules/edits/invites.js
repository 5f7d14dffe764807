import { millisecondsInDay } from "date-fns/constants";
import { membershipOf, membershipsOf } from "../audience.js";
import { LIMITS } from "../limits.js";
import { isInviteOpen } from "../status.js";
import { onCamera, refuseAccess } from "./access.js";
import { newMembership } from "./members.js";
import { ACCEPTED, refuse } from "./verdicts.js";

const INVITE_LIFE_MS = LIMITS.inviteDays * millisecondsInDay;

export const inviterName = (person) => person.displayName ?? person.email;

export const addInvite = onCamera("share", (world, camera, edit, actor) => {
  const { email, role } = edit.fields;
  const nowMs = Date.parse(actor.now);
  const existing = world.get("invite", edit.recordId);
  if (existing) {
    const isRepeat =
      existing.cameraId === camera.id && existing.email === email;
    return isRepeat ? ACCEPTED : refuse("invalid");
  }

  const members = membershipsOf(world, camera.id);
  if (members.some((member) => member.email === email)) {
    return refuse("alreadyMember");
  }
  const invites = world.where("invite", "cameraId", camera.id);
  const replaced = invites.find((invite) => invite.email === email);
  const open = invites.filter(
    (invite) => invite !== replaced && isInviteOpen(invite, nowMs),
  );
  if (members.length + open.length >= LIMITS.peoplePerCamera) {
    return refuse(
      "limit",
      `At most ${LIMITS.peoplePerCamera} people can share a camera.`,
    );
  }

  if (replaced) world.remove("invite", replaced.id);
  world.put("invite", {
    id: edit.recordId,
    cameraId: camera.id,
    cameraName: camera.name,
    email,
    role,
    status: "pending",
    invitedBy: inviterName(membershipOf(world, camera.id, actor.userId)),
    createdAt: actor.now,
    expiresAt: new Date(nowMs + INVITE_LIFE_MS).toISOString(),
  });
  return ACCEPTED;
});

export function revokeInvite(world, { recordId }, actor) {
  const invite = world.get("invite", recordId);
  const camera = world.get("camera", invite?.cameraId);
  const refusal = refuseAccess(world, camera, actor, "share");
  if (refusal) return refusal;
  if (invite.status === "accepted") return refuse("inviteClosed");

  world.patch("invite", recordId, { status: "revoked" });
  return ACCEPTED;
}

/** An answer is safe to repeat, but an acceptance does not outlive its membership. */
const stillHolds = (world, invite, user) =>
  invite.status !== "accepted" ||
  Boolean(membershipOf(world, invite.cameraId, user.id));

const answerInvite = (status) => (world, edit, actor) => {
  const invite = world.get("invite", edit.recordId);
  const user = world.get("user", actor.userId);
  if (!user.emailProven || invite?.email !== user.email) {
    return refuse("noAccess");
  }
  if (invite.status === status && stillHolds(world, invite, user))
    return ACCEPTED;
  if (invite.expiresAt <= actor.now) return refuse("inviteExpired");
  if (invite.status !== "pending") return refuse("inviteClosed");

  world.patch("invite", invite.id, { status });
  if (status === "accepted") {
    const offer = { ...invite, id: edit.fields.membershipId };
    world.put("membership", newMembership(world, offer, actor));
  }
  return ACCEPTED;
};

export const acceptInvite = answerInvite("accepted");
export const declineInvite = answerInvite("declined");
