import { ago, DAY, now } from "../durations.js";

// After this, nothing is left of an invitee who never joined.
const KEPT_AFTER_EXPIRY = 90 * DAY;

function expire(world, id) {
  if (world.get("invite", id)?.status !== "pending") return;
  world.patch("invite", id, { status: "expired" });
}

/** Takes invitations that ran out off their invitees' phones, and later off their owners' too. */
export async function expireInvites(store) {
  const lapsed = await store.findInvitesExpiredBy(now(), { status: "pending" });
  for (const id of lapsed) {
    await store.write({ inviteIds: [id] }, (world) => expire(world, id));
  }
  for (const id of await store.findInvitesExpiredBy(ago(KEPT_AFTER_EXPIRY))) {
    await store.write({ inviteIds: [id] }, (world) =>
      world.remove("invite", id),
    );
  }
}
