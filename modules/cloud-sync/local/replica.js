import { RECORD_FIELDS } from "../../rules/index.js";
import { decode, encode } from "./format.js";
import { createShelf } from "./shelf.js";

export const ROW_KINDS = Object.keys(RECORD_FIELDS);

const NEVER_SYNCED = { cursor: null, deviceId: null, syncedAt: null };

const perKind = (make) =>
  Object.fromEntries(ROW_KINDS.map((kind) => [kind, make(kind)]));

export const emptyRows = () => perKind(() => new Map());

/** The rows that the server has confirmed, and how far along its feed they are. */
export function createReplica(storage, keys) {
  const shelves = perKind((kind) => createShelf(storage, keys.rows(kind)));
  let rows = emptyRows();
  let checkpoint = NEVER_SYNCED;

  async function loadKind(kind, storedKeys) {
    const byId = new Map();
    for (const row of await shelves[kind].load(storedKeys)) {
      byId.set(row.id, row);
    }
    rows = { ...rows, [kind]: byId };
    if (shelves[kind].dropDamaged()) checkpoint = NEVER_SYNCED;
  }

  function applyKind(kind, changes) {
    const byId = new Map(rows[kind]);
    for (const [id, fields] of changes) {
      if (fields) {
        // A push response omits the fields that have not changed.
        const row = byId.has(id) ? { ...byId.get(id), ...fields } : fields;
        byId.set(id, row);
        shelves[kind].put(row);
      } else {
        byId.delete(id);
        shelves[kind].remove(id);
      }
    }
    rows = { ...rows, [kind]: byId };
  }

  return {
    rows: () => rows,
    checkpoint: () => checkpoint,

    async loadCheckpoint() {
      const text = await storage.getItem(keys.checkpoint);
      try {
        checkpoint = decode(text, keys.checkpoint) ?? NEVER_SYNCED;
      } catch (error) {
        // With invalid JSON, `checkpoint` stays NEVER_SYNCED and the next pull starts from the beginning.
        if (!(error instanceof SyntaxError)) throw error;
      }
    },

    loadRows: (kinds, storedKeys) =>
      Promise.all(kinds.map((kind) => loadKind(kind, storedKeys))),

    /** Takes `{kind: Map(id → row, or null if gone)}`, and says if it held anything. */
    apply(changes) {
      const kinds = ROW_KINDS.filter((kind) => changes[kind].size > 0);
      for (const kind of kinds) applyKind(kind, changes[kind]);
      return kinds.length > 0;
    },

    /** A cursor must never be ahead of its rows, so it goes last. */
    async save(reached) {
      if (checkpoint === NEVER_SYNCED)
        await storage.removeItem(keys.checkpoint);
      for (const kind of ROW_KINDS) await shelves[kind].save();
      await storage.setItem(keys.checkpoint, encode(reached));
      checkpoint = reached;
    },
  };
}
