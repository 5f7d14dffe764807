import { randomUUID } from "node:crypto";

/** A feed of pointers for each user. Nothing is pruned, so the floor stays at 0. */
export function createFeeds() {
  const feeds = new Map();

  function feedOf(userId) {
    if (!feeds.has(userId)) {
      feeds.set(userId, { seq: 0, pointers: new Map(), nonces: new Map() });
    }
    return feeds.get(userId);
  }

  return {
    publish(entries) {
      const nonce = randomUUID();
      for (const entry of entries) {
        const feed = feedOf(entry.userId);
        feed.seq += 1;
        feed.pointers.set(`${entry.kind} ${entry.id}`, {
          ...entry,
          seq: feed.seq,
        });
        feed.nonces.set(feed.seq, nonce);
      }
    },

    read(userId, cursor, limit) {
      const { seq, pointers, nonces } = feedOf(userId);
      return {
        head: { seq, floor: 0, nonce: nonces.get(seq) },
        issuedNonce: nonces.get(cursor.seq),
        pointers: [...pointers.values()]
          .filter((pointer) => pointer.seq > cursor.position)
          .sort((a, b) => a.seq - b.seq)
          .slice(0, limit),
      };
    },
  };
}
