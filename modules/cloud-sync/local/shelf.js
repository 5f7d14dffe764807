import { decode, encode } from "./format.js";

// Keeps a value far below the 2 MB that Android can read, and a write small.
const ITEMS_PER_SHARD = 50;
// iOS can lose a value that shrinks to 1,024 characters if the app is killed.
const SHORTEST_VALUE = 1025;

/**
 * A collection of any size, spread over the AsyncStorage keys under `prefix`.
 * An item stays in the shard it was first put in, so changing it is one atomic
 * write however many others there are.
 */
export function createShelf(storage, prefix, idOf = (item) => item.id) {
  const homes = new Map();
  const roomy = new Set();
  const unsaved = new Set();
  let damaged = [];
  let nextNumber = 0;

  function newShard(number = nextNumber) {
    nextNumber = Math.max(nextNumber, number + 1);
    return { key: prefix + number, items: new Map() };
  }

  function noteRoom(shard) {
    if (shard.items.size < ITEMS_PER_SHARD) roomy.add(shard);
    else roomy.delete(shard);
  }

  function noteChange(shard) {
    noteRoom(shard);
    unsaved.add(shard);
  }

  function place(item, shard) {
    const id = idOf(item);
    shard.items.set(id, item);
    homes.set(id, shard);
  }

  function readShard(key, text) {
    const shard = newShard(Number(key.slice(prefix.length)));
    try {
      for (const item of decode(text, key) ?? []) {
        // A write that half failed can leave an item in two shards.
        if (homes.has(idOf(item))) unsaved.add(shard);
        else place(item, shard);
      }
      noteRoom(shard);
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      damaged.push(shard);
    }
    return [...shard.items.values()];
  }

  const textOf = ({ items }) =>
    encode([...items.values()]).padEnd(SHORTEST_VALUE);

  async function write(shards) {
    const filled = shards.filter(({ items }) => items.size > 0);
    const emptied = shards.filter(({ items }) => items.size === 0);
    if (emptied.length > 0) {
      await storage.multiRemove(emptied.map(({ key }) => key));
    }
    if (filled.length > 0) {
      await storage.multiSet(filled.map((shard) => [shard.key, textOf(shard)]));
    }
  }

  return {
    /** Reads every item, given all the keys in storage. */
    async load(storedKeys) {
      const keys = storedKeys.filter((key) => key.startsWith(prefix));
      if (keys.length === 0) return [];
      const pairs = await storage.multiGet(keys);
      return pairs.flatMap(([key, text]) => readShard(key, text));
    },

    /** A shard that does not parse is left as it is, unless this gives it up. */
    dropDamaged() {
      const wasDamaged = damaged.length > 0;
      damaged.forEach(noteChange);
      damaged = [];
      return wasDamaged;
    },

    put(item) {
      const [firstRoomy] = roomy;
      const shard = homes.get(idOf(item)) ?? firstRoomy ?? newShard();
      place(item, shard);
      noteChange(shard);
    },

    remove(id) {
      const shard = homes.get(id);
      if (!shard) return;
      shard.items.delete(id);
      homes.delete(id);
      noteChange(shard);
    },

    /** What fails to save is tried again with the next save. */
    async save() {
      const shards = [...unsaved];
      unsaved.clear();
      try {
        await write(shards);
      } catch (error) {
        shards.forEach(noteChange);
        throw error;
      }
    },
  };
}
