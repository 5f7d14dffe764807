import { countAtLastDemotion } from "@gloaming/modules/rules";
import { signPass } from "./tokens.js";

/** What a pass is made from, besides `membership` (an id) and `role`. */
export const GRANT_FIELDS = [
  "id",
  "ownerId",
  "serial",
  "claimNumber",
  "sealedSecret",
  "revoked",
];

export function passFor(vault, grant, device) {
  const { id, claimNumber, sealedSecret, membership, role } = grant;
  // Not the whole list's length, so that other people's revocations leave the pass as it is.
  const after = countAtLastDemotion(grant, membership);
  return {
    id,
    claimNumber,
    token: signPass(vault.openClaim(grant), {
      membership,
      device,
      role,
      after,
    }),
    // Only this server can open it. The owner's phone hands it back if a restore loses the camera.
    sealedSecret: role === "owner" ? sealedSecret : null,
  };
}
