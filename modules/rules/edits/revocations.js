// A camera's `revoked` list names each `{membership}` and `{device}` whose passes
// have ended, oldest first. The server signs it afresh whenever it grows.
import { membershipsOf } from "../audience.js";

function saveList(world, cameraId, revoked) {
  world.patch("camera", cameraId, {
    revoked,
    revocationCount: revoked.length,
    revocationList: null,
  });
}

export function revokePasses(world, cameraId, holder) {
  saveList(world, cameraId, [...world.get("camera", cameraId).revoked, holder]);
}

export function endMembership(world, { id, cameraId }) {
  world.remove("membership", id);
  revokePasses(world, cameraId, { membership: id });
}

/** The length of the list just after a member's last demotion, or 0. Phones are not sent `revoked`. */
export const countAtLastDemotion = ({ revoked = [] }, membershipId) =>
  revoked.findLastIndex(({ membership }) => membership === membershipId) + 1;

const isSameHolder = (holder, other) =>
  holder.membership === other?.membership && holder.device === other?.device;

/**
 * Takes back, from a list that a phone kept, what a restored server has lost.
 * Otherwise the camera, which holds the longer list, would ignore the next one.
 */
export function recoverRevocations(world, cameraId, kept) {
  const { revoked, revocationsDelivered } = world.get("camera", cameraId);
  const fork = kept.findIndex(
    (holder, position) => !isSameHolder(holder, revoked[position]),
  );
  if (fork === -1) return;

  saveList(world, cameraId, [...kept, ...revoked.slice(fork)]);
  world.patch("camera", cameraId, {
    revocationsDelivered: Math.min(revocationsDelivered, fork),
  });

  // The list does not tell a removal from a demotion, so assume the safer of the two.
  const lostIds = kept.slice(fork).map(({ membership }) => membership);
  for (const membership of membershipsOf(world, cameraId)) {
    if (membership.role !== "owner" && lostIds.includes(membership.id)) {
      endMembership(world, membership);
    }
  }
}
