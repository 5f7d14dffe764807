import { createSecretKey, randomBytes } from "node:crypto";
import jwt from "jsonwebtoken";
import { signPass } from "../../../server/claims/tokens.js";
import { cached } from "../cache.js";
import { Refusal } from "./refusal.js";

const UNCLAIMED = { claimKey: null, secret: null, revoked: [] };

export const newClaimMemory = () => ({ claimNumber: 0, ...UNCLAIMED });

// Every request carries the same pass, and no token expires.
const verify = cached(100, (token, secret, audience) => {
  try {
    const key = createSecretKey(secret, "utf8");
    return jwt.verify(token, key, { algorithms: ["HS256"], audience });
  } catch {
    return {};
  }
});

/** Whose camera this is, and whose passes it honours. */
export function createClaim(memory, { label, wifi }) {
  const current = () => ({
    serial: label.serial,
    claimNumber: memory.claimNumber,
    secret: memory.secret,
  });

  /** The token's contents, or null unless it was signed for this claim and use. */
  function read(token, use) {
    if (!memory.secret) return null;
    const contents = verify(token, memory.secret, label.serial);
    const fits = contents.use === use && contents.claim === memory.claimNumber;
    return fits ? contents : null;
  }

  const isRevoked = ({ membership, device, after }) =>
    memory.revoked
      .slice(after)
      .some(
        (entry) => entry.membership === membership || entry.device === device,
      );

  function standingOf(claimKey) {
    if (!memory.secret) return "none";
    return claimKey === memory.claimKey ? "yours" : "other";
  }

  function clear() {
    Object.assign(memory, UNCLAIMED);
    wifi.changeHotspotPassword();
    wifi.setNetwork(null);
  }

  function take({ claimKey, membershipId, deviceId, release }) {
    const standing = standingOf(claimKey);
    if (standing === "other" && !read(release, "release")) {
      throw new Refusal("_alreadyClaimed", "This camera is already paired.");
    }
    if (standing !== "yours") {
      clear();
      memory.claimNumber += 1;
      memory.claimKey = claimKey;
      memory.secret = randomBytes(32).toString("base64url");
    }
    const owner = { membership: membershipId, device: deviceId, role: "owner" };
    const pass = signPass(current(), { ...owner, after: 0 });
    return { claimNumber: memory.claimNumber, secret: memory.secret, pass };
  }

  /** Who holds this pass: `{membership, device, role}`. */
  function identify(pass) {
    if (!pass) throw new Refusal("_passRequired", "A pass is needed.");
    const holder = read(pass, "pass");
    if (!holder) {
      throw new Refusal("_passInvalid", "That pass is not for this camera.");
    }
    if (isRevoked(holder)) {
      throw new Refusal("_passRevoked", "That pass has been withdrawn.");
    }
    return holder;
  }

  function applyRevocations(token) {
    const list = read(token, "revocations");
    if (!list) {
      throw new Refusal(
        "invalidParameterValue",
        "That list is not for this camera.",
      );
    }
    if (list.revoked.length <= memory.revoked.length) return;
    memory.revoked = list.revoked;
    wifi.changeHotspotPassword();
  }

  return {
    current,
    standingOf,
    clear,
    take,
    identify,
    isRevoked,
    applyRevocations,
    revocationCount: () => memory.revoked.length,
  };
}
