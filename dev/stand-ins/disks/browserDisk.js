import { openDB } from "idb";

const PIECES = "pieces";

const piecesOf = (path) => IDBKeyRange.bound([path, 0], [path, Infinity]);
const piecesUnder = (folder) =>
  IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);

async function sizeIn(store, path) {
  const last = await store.openKeyCursor(piecesOf(path), "prev");
  return last ? last.key[1] : null;
}

/**
 * Files that survive a reload. Each append is an IndexedDB record keyed by its
 * path and the offset where it ends, so it costs the same however long the file.
 */
export default function createBrowserDisk(name) {
  const opening = openDB(name, 1, {
    upgrade: (database) => database.createObjectStore(PIECES),
  });
  const uris = new Map();

  async function transact(mode, work) {
    const { store, done } = (await opening).transaction(PIECES, mode);
    const [result] = await Promise.all([work(store), done]);
    return result;
  }

  async function readBlob(path) {
    const pieces = await (await opening).getAll(PIECES, piecesOf(path));
    if (pieces.length === 0) throw new Error(`No such file: ${path}`);
    return new Blob(pieces);
  }

  const readBytes = async (path) =>
    new Uint8Array(await (await readBlob(path)).arrayBuffer());

  const append = (path, bytes) =>
    transact("readwrite", async (store) => {
      const size = await sizeIn(store, path);
      if (size !== null && bytes.length === 0) return;
      await store.add(bytes.slice(), [path, (size ?? 0) + bytes.length]);
    });

  async function remove(path) {
    URL.revokeObjectURL(uris.get(path));
    uris.delete(path);
    await (await opening).delete(PIECES, piecesOf(path));
  }

  return {
    append,
    readBytes,
    remove,
    size: (path) => transact("readonly", (store) => sizeIn(store, path)),
    removeFolder: async (path) =>
      (await opening).delete(PIECES, piecesUnder(path)),

    async move(from, to) {
      const bytes = await readBytes(from);
      await remove(to);
      await append(to, bytes);
      await remove(from);
    },

    async uri(path) {
      if (!uris.has(path)) {
        uris.set(path, URL.createObjectURL(await readBlob(path)));
      }
      return uris.get(path);
    },
  };
}
