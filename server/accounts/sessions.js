// A device has at most one session, kept on its row as the hash of a token.
import { createHash, randomBytes, randomUUID } from "node:crypto";
import { ago, MINUTE, now, SESSION_LIFE } from "../durations.js";
import { ApiError } from "../http/errors.js";

const TOKEN_BYTES = 32;
// Noting every use would turn each pull into a write that wakes the user's other phones.
const LAST_USE_PRECISION = 10 * MINUTE;

const hashToken = (token) =>
  createHash("sha256").update(token).digest("base64url");

export function openSession(world, user, phone, { codeEnteredAt = null } = {}) {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  const known = world
    .where("device", "userId", user.id)
    .find(({ id }) => id === phone.id);
  const device = world.put("device", {
    id: randomUUID(),
    userId: user.id,
    pushToken: null,
    createdAt: now(),
    ...known,
    platform: phone.platform,
    name: phone.name,
    appVersion: phone.appVersion,
    tokenHash: hashToken(token),
    lastSyncAt: now(),
    codeEnteredAt,
  });
  return { token, userId: user.id, deviceId: device.id, email: user.email };
}

/** The devices stay listed, so that a lost one's passes can still be revoked. */
export function endSessions(world, userId, { except } = {}) {
  for (const { id } of world.where("device", "userId", userId)) {
    if (id !== except) {
      world.patch("device", id, { tokenHash: null, pushToken: null });
    }
  }
}

/** Returns the hash of the request's bearer token, or undefined if it has none. */
export function readTokenHash(request) {
  const token = request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
  return token && hashToken(token);
}

/** Sets `request.session`, or answers 401. */
export const authenticate =
  ({ store, writer }) =>
  async (request, response, next) => {
    const tokenHash = readTokenHash(request);
    const session = tokenHash && (await store.findSession(tokenHash));
    if (!session || session.lastSyncAt < ago(SESSION_LIFE)) {
      throw new ApiError("signedOut");
    }
    if (session.lastSyncAt < ago(LAST_USE_PRECISION)) {
      await writer.write(session, {}, (world) =>
        world.patch("device", session.deviceId, { lastSyncAt: now() }),
      );
    }
    request.session = session;
    next();
  };
