// The tokens that a camera checks, as docs/camera-protocol.md defines them.
// A claim is `{serial, claimNumber, secret}`.
import { createSecretKey } from "node:crypto";
import jwt from "jsonwebtoken";
import { z } from "zod";

const revokedSchema = z.array(
  z.union([z.object({ membership: z.guid() }), z.object({ device: z.guid() })]),
);

const keyOf = ({ secret }) => createSecretKey(secret, "utf8");

function sign(claim, contents) {
  const payload = { aud: claim.serial, claim: claim.claimNumber, ...contents };
  return jwt.sign(payload, keyOf(claim), { noTimestamp: true });
}

export const signPass = (claim, { membership, device, role, after }) =>
  sign(claim, { use: "pass", membership, device, role, after });

export const signRevocationList = (claim, revoked) =>
  sign(claim, { use: "revocations", revoked });

export const signRelease = (claim) => sign(claim, { use: "release" });

/** Empty unless the token is a list that was signed for this claim. */
export function readRevocationList(claim, token) {
  try {
    return revokedSchema.parse(jwt.verify(token, keyOf(claim)).revoked);
  } catch {
    return [];
  }
}
