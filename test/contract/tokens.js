import jwt from "jsonwebtoken";
import { expectSuccess } from "../support/accounts.js";
import { rowOf } from "../support/scenes.js";

export const verify = (token, { fields }) =>
  jwt.verify(token, fields.claimSecret, { audience: fields.serial });

export const lookUp = (client, { fields }) =>
  expectSuccess(
    client.request(
      "GET",
      `/serials/${fields.serial}?claimNumber=${fields.claimNumber}`,
    ),
  );

export async function passOf(client, { cameraId, pairing }) {
  return verify((await rowOf(client, "pass", cameraId)).token, pairing);
}

export async function revokedOn({ owner, cameraId, pairing }) {
  const { revocationList } = await rowOf(owner, "camera", cameraId);
  return revocationList ? verify(revocationList, pairing).revoked : [];
}
