import { recordSeenBy } from "../audience.js";
import { findCamera } from "./access.js";
import {
  removeDevice,
  removeUser,
  updateDevice,
  updateUser,
} from "./accounts.js";
import { removeCamera, updateCamera } from "./cameras.js";
import {
  acceptInvite,
  addInvite,
  declineInvite,
  revokeInvite,
} from "./invites.js";
import { changeRole, removeMember } from "./members.js";
import { addCamera } from "./pairing.js";
import { addPlacement } from "./placements.js";
import { reportCamera, reportSettings } from "./reports.js";
import { addSite, removeSite, updateSite } from "./sites.js";

const RULES = {
  "site.add": addSite,
  "site.update": updateSite,
  "site.remove": removeSite,
  "camera.add": addCamera,
  "camera.update": updateCamera,
  "camera.report": reportCamera,
  "camera.remove": removeCamera,
  "settings.report": reportSettings,
  "placement.add": addPlacement,
  "user.update": updateUser,
  "device.update": updateDevice,

  // These are never queued: each has a route of its own.
  "invite.add": addInvite,
  "invite.accept": acceptInvite,
  "invite.decline": declineInvite,
  "invite.revoke": revokeInvite,
  "membership.update": changeRole,
  "membership.remove": removeMember,
  "device.remove": removeDevice,
  "user.remove": removeUser,
};

/** Adds to a refusal the record as it stands, if the actor may see it. */
export function withCurrentRecord(verdict, world, edit, { userId }) {
  if (verdict.outcome === "accepted") return verdict;
  const [kind] = edit.type.split(".");
  const id = findCamera(world, edit.recordId)?.id ?? edit.recordId;
  return { ...verdict, current: recordSeenBy(world, kind, id, userId) };
}

/**
 * Judges an edit by `{userId, deviceId, now, clockOffsetMs?}` and, if it is
 * accepted, makes it. A refused edit leaves the world as it was.
 */
export function applyEdit(world, edit, actor) {
  const verdict = RULES[edit.type](world, edit, actor);
  return withCurrentRecord(verdict, world, edit, actor);
}
