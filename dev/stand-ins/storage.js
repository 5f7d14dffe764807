const READABLE_VALUE_CHARS = 2 * 1024 * 1024;
const DATABASE_CHARS = 64 * 1024 * 1024;

/**
 * AsyncStorage over a Map-like shelf, with Android's limits: the whole holds
 * the 64 MB that our build asks for, and a value over 2 MB saves but cannot be read.
 */
export default function createStorage(shelf = new Map()) {
  let usedChars;
  const sizeOf = (key) => shelf.get(key)?.length ?? 0;

  function read(key) {
    const value = shelf.get(key) ?? null;
    if (value?.length > READABLE_VALUE_CHARS) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  }

  function resize(key, chars) {
    usedChars ??= [...shelf.keys()].reduce((sum, k) => sum + sizeOf(k), 0);
    const total = usedChars - sizeOf(key) + chars;
    if (total > DATABASE_CHARS) throw new Error("database or disk is full");
    usedChars = total;
  }

  function write(key, value) {
    resize(key, value.length);
    shelf.set(key, value);
  }

  function remove(key) {
    resize(key, 0);
    shelf.delete(key);
  }

  return {
    getItem: async (key) => read(key),
    setItem: async (key, value) => write(key, value),
    removeItem: async (key) => remove(key),
    getAllKeys: async () => [...shelf.keys()],
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    multiSet: async (pairs) => pairs.forEach((pair) => write(...pair)),
    multiRemove: async (keys) => keys.forEach(remove),
  };
}
