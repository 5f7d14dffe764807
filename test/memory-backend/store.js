import {
  createWorld,
  membershipOf,
  publicRecord,
} from "@gloaming/modules/rules";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { now } from "../../server/durations.js";
import { feedEntriesOf } from "../../server/sync/feedEntries.js";
import { createWakeups } from "../../server/sync/wakeups.js";
import { createFeeds } from "./feeds.js";

/** Stands in for server/store. Each write sees every row and runs alone, so it needs no scope or locks. */
export function createMemoryStore() {
  const feeds = createFeeds();
  const wakeups = createWakeups();
  let stored = createWorld({});

  async function write(scope, change) {
    const world = createWorld(stored.rows);
    const result = change(world);
    const entries = feedEntriesOf(world);
    stored = world;
    feeds.publish(entries);
    wakeups.wake(entries.map(({ userId }) => userId));
    return result;
  }

  function recordAt({ userId, kind, id, gone }) {
    if (gone) return null;
    if (kind !== "pass") return publicRecord(kind, stored.get(kind, id));
    const { id: membership, role } = membershipOf(stored, id, userId);
    return { ...stored.get("camera", id), membership, role };
  }

  async function findSession(tokenHash) {
    const [device] = stored.where("device", "tokenHash", tokenHash);
    if (!device) return undefined;
    return {
      ...device,
      deviceId: device.id,
      email: stored.get("user", device.userId).email,
    };
  }

  async function readFeed({ userId, tokenHash }, cursor, limit) {
    if (!(await findSession(tokenHash))) return undefined;
    const { pointers, ...feed } = feeds.read(userId, cursor, limit);
    const entries = pointers.map((pointer) => [
      pointer.kind,
      pointer.id,
      recordAt(pointer),
    ]);
    return { ...feed, entries, lastSeq: pointers.at(-1)?.seq };
  }

  const takeDueMail = ({ retryAt }) =>
    write({}, (world) => {
      const due = [...(world.rows.mail?.values() ?? [])].find(
        ({ dueAt }) => dueAt <= now(),
      );
      return due && world.patch("mail", due.id, { dueAt: retryAt });
    });

  return {
    wakeups,
    write,
    readFeed,
    findSession,
    takeDueMail,
    removeMail: (id) => write({}, (world) => world.remove("mail", id)),
    findDeletedSession: async (tokenHash) =>
      stored.get("deletedSession", tokenHash),
    findUser: async (email) => stored.where("user", "email", email)[0],
    findCameras: async (serial) => stored.where("camera", "serial", serial),
    async findPhoto(placementId, memberId) {
      const cameraId = stored.get("placement", placementId)?.cameraId;
      const maySee = membershipOf(stored, cameraId, memberId);
      return maySee ? stored.get("photo", placementId)?.bytes : undefined;
    },
    createLimiter: (rate) => new RateLimiterMemory(rate),
    ping: async () => {},
    isOutage: () => false,
  };
}
