import { slotOf } from "../edits/entries.js";
import { createShelf } from "./shelf.js";

const byPosition = (a, b) => a.position - b.position;

/**
 * The edits that wait for the server, and those it refused, in the order they
 * were made. A change shows here only once it is stored.
 */
export function createQueue(storage, keys) {
  const shelf = createShelf(storage, keys.queue, slotOf);
  let entries = new Map();
  let lastPosition = 0;

  function sort(unsorted) {
    const sorted = [...unsorted].sort(byPosition);
    entries = new Map(sorted.map((entry) => [slotOf(entry), entry]));
    lastPosition = sorted.at(-1)?.position ?? 0;
  }

  function shelve(slot, entry) {
    if (entry) shelf.put(entry);
    else shelf.remove(slot);
  }

  /** Takes `[slot, entry, or null to empty it]` pairs. */
  async function write(changes) {
    for (const [slot, entry] of changes) shelve(slot, entry);
    try {
      await shelf.save();
    } catch (error) {
      for (const [slot] of changes) shelve(slot, entries.get(slot));
      throw error;
    }
    for (const [slot, entry] of changes) {
      const keepsItsPlace = entry?.position === entries.get(slot)?.position;
      if (!keepsItsPlace) entries.delete(slot);
      if (entry) entries.set(slot, entry);
    }
  }

  const placed = (entry, position) => [slotOf(entry), { ...entry, position }];
  const emptied = (entry) => [slotOf(entry), null];

  return {
    load: async (storedKeys) => sort(await shelf.load(storedKeys)),
    all: () => [...entries.values()],
    inSlotOf: (edit) => entries.get(slotOf(edit)),

    append: (entry) => write([placed(entry, ++lastPosition)]),

    async prepend(added) {
      const [first] = entries.values();
      const start = (first?.position ?? 0) - added.length;
      await write(added.map((entry, at) => placed(entry, start + at)));
      sort(entries.values());
    },

    /** Stores entries that already have a position. */
    async put(changed) {
      await write(changed.map((entry) => placed(entry, entry.position)));
      if (changed.length > 0) sort(entries.values());
    },

    remove: (removed) => write(removed.map(emptied)),
  };
}
