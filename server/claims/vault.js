import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from "node:crypto";

const CIPHER = "aes-256-gcm";
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(secretKey, purpose) {
  const master = Buffer.from(secretKey, "hex");
  return createSecretKey(hkdfSync("sha256", master, "", purpose, KEY_BYTES));
}

/** A sealed secret opens only for the owner, camera and claim that it was sealed for. */
const bindingOf = ({ ownerId, serial, claimNumber }) =>
  Buffer.from(`${ownerId} ${serial} ${claimNumber}`);

/** Everything that needs SECRET_KEY. */
export function createVault(secretKey) {
  const sealingKey = deriveKey(secretKey, "claim secrets");
  const digestKey = deriveKey(secretKey, "digests");

  function seal(camera, secret) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, sealingKey, iv).setAAD(
      bindingOf(camera),
    );
    const parts = [
      iv,
      cipher.update(secret),
      cipher.final(),
      cipher.getAuthTag(),
    ];
    return Buffer.concat(parts).toString("base64url");
  }

  function openClaim(camera) {
    const sealed = Buffer.from(camera.sealedSecret, "base64url");
    const iv = sealed.subarray(0, IV_BYTES);
    const decipher = createDecipheriv(CIPHER, sealingKey, iv, {
      authTagLength: TAG_BYTES,
    })
      .setAAD(bindingOf(camera))
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    const secret = decipher
      .update(sealed.subarray(IV_BYTES, -TAG_BYTES))
      .toString();
    decipher.final();
    return { serial: camera.serial, claimNumber: camera.claimNumber, secret };
  }

  function opens(camera) {
    try {
      openClaim(camera);
      return true;
    } catch {
      return false;
    }
  }

  /** Keyed, so that a copy of the database does not give away six-digit codes. */
  const digest = (text) =>
    createHmac("sha256", digestKey).update(text).digest("base64url");

  return { seal, openClaim, opens, digest };
}
