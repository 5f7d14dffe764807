// After an ordinary 401 a phone keeps its local data. The token hashes of a deleted
// account are stored, with no link to the user, so that its phones know to erase it.
import { now } from "../durations.js";
import { ApiError } from "../http/errors.js";
import { readTokenHash } from "./sessions.js";

/** Call after "user.remove": the user's devices are then only in `world.base`. */
export function recordDeletedSessions(world, userId) {
  for (const device of world.base.device.values()) {
    if (device.userId === userId && device.tokenHash) {
      world.put("deletedSession", { id: device.tokenHash, createdAt: now() });
    }
  }
}

/** Error middleware that replaces `signedOut` with `accountDeleted` for a deleted account's token. */
export const detectDeletedAccount =
  ({ store }) =>
  async (error, request, response, next) => {
    const tokenHash = readTokenHash(request);
    if (error.code !== "signedOut" || !tokenHash) return next(error);

    const deletedSession = await store.findDeletedSession(tokenHash);
    next(deletedSession ? new ApiError("accountDeleted") : error);
  };
