import { applyEdit } from "@gloaming/modules/rules";
import { now } from "../durations.js";
import { ApiError, throwIfRefused } from "../http/errors.js";
import { signGrownLists, spreadNewName } from "./followUps.js";
import { scopeOf } from "./scope.js";

/** Every write by a signed-in user goes through here. */
export function createWriter({ store, vault }) {
  /** Calls `change(world, actor)` under the scope's locks, and publishes what it did. */
  function write({ userId, deviceId, email, tokenHash }, scope, change) {
    const emails = [email, ...(scope.emails ?? [])];
    return store.write({ ...scope, userId, emails }, (world) => {
      // The session may have ended while this request waited for its locks.
      if (world.get("device", deviceId)?.tokenHash !== tokenHash) {
        throw new ApiError("signedOut");
      }
      const result = change(world, { userId, deviceId, now: now() });
      signGrownLists(world, vault);
      spreadNewName(world, userId);
      return result;
    });
  }

  /** Makes one edit, or throws its refusal. */
  const apply = (session, edit, onAccepted) =>
    write(session, scopeOf([edit]), (world, actor) => {
      throwIfRefused(applyEdit(world, edit, actor));
      onAccepted?.(world);
    });

  return { write, apply };
}
