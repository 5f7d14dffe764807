// What the server adds once at the end of a write, however many edits it held.
import { inviterName } from "@gloaming/modules/rules";
import { signRevocationList } from "../claims/tokens.js";

export function signGrownLists(world, vault) {
  for (const id of world.touched.camera ?? []) {
    const camera = world.get("camera", id);
    const isUnsigned = camera?.revocationCount > 0 && !camera.revocationList;
    if (!isUnsigned || !camera.sealedSecret) continue;
    const claim = vault.openClaim(camera);
    const revocationList = signRevocationList(claim, camera.revoked);
    world.patch("camera", id, { revocationList });
  }
}

/** Other people see a user's name on memberships and invitations, never the user's record. */
export function spreadNewName(world, userId) {
  const user = world.get("user", userId);
  const oldName = world.base.user.get(userId).displayName;
  if (!user || user.displayName === oldName) return;

  const memberships = world.where("membership", "userId", userId);
  for (const { id, role, cameraId } of memberships) {
    world.patch("membership", id, { displayName: user.displayName });
    if (role !== "owner") continue;
    for (const invite of world.where("invite", "cameraId", cameraId)) {
      world.patch("invite", invite.id, { invitedBy: inviterName(user) });
    }
  }
}
