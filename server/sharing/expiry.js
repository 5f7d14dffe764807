/** Marks invitations that ran out, which takes them off their invitees' phones. */
export async function expireInvites(store) {
  for (const id of await store.findLapsedInviteIds()) {
    await store.write({ inviteIds: [id] }, (world) => {
      if (world.get("invite", id)?.status !== "pending") return;
      world.patch("invite", id, { status: "expired" });
    });
  }
}
