// The tokens that a camera checks, as docs/camera-protocol.md defines them.
// A claim is `{serial, claimNumber, secret}`.
import { createSecretKey } from "node:crypto";
import jwt from "jsonwebtoken";

function sign({ serial, claimNumber, secret }, contents) {
  const payload = { aud: serial, claim: claimNumber, ...contents };
  return jwt.sign(payload, createSecretKey(secret, "utf8"), {
    noTimestamp: true,
  });
}

export const signPass = (claim, { membership, device, role, after }) =>
  sign(claim, { use: "pass", membership, device, role, after });

export const signRevocationList = (claim, revoked) =>
  sign(claim, { use: "revocations", revoked });

export const signRelease = (claim) => sign(claim, { use: "release" });
