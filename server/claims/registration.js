import { readRevocationList } from "./tokens.js";

/**
 * The fields of a `camera.add` as the rules take them: a new secret sealed, or
 * what a phone kept from before a restore checked and opened.
 */
export function withCheckedClaim(
  { claimSecret, revocationList, ...fields },
  { vault, userId },
) {
  const camera = { ...fields, ownerId: userId };
  if (claimSecret) {
    return { ...fields, sealedSecret: vault.seal(camera, claimSecret) };
  }
  if (!vault.opens(camera)) return { ...fields, sealedSecret: null };

  const revoked = readRevocationList(vault.openClaim(camera), revocationList);
  return { ...fields, resent: true, revoked };
}
