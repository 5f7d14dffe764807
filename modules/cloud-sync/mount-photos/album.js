import { storageKeys } from "../local/keys.js";
import { createShelf } from "../local/shelf.js";

/** The mount photos on this phone: a file for each, and their placements' ids in `store.kept`. */
export function createAlbum({ files, storage }, userId, store) {
  const folder = `documents/${userId}/mounts`;
  const pathOf = (id) => `${folder}/${id}.jpg`;
  const shelf = createShelf(storage, `${storageKeys(userId).root}mounts/`);
  let isOpen = false;

  const kept = () => store.getState().kept;

  async function open() {
    if (isOpen) return;
    const entries = await shelf.load(await storage.getAllKeys());
    store.setState({ kept: new Set(entries.map(({ id }) => id)) });
    isOpen = true;
  }

  // A photo is listed only once its file is whole.
  async function addPhoto(id, bytes) {
    await open();
    await files.write(pathOf(id), bytes);
    shelf.put({ id });
    await shelf.save();
    store.setState({ kept: new Set(kept()).add(id) });
  }

  async function remove(ids) {
    if (ids.length === 0) return;
    const rest = new Set(kept());
    for (const id of ids) {
      await files.remove(pathOf(id));
      shelf.remove(id);
      rest.delete(id);
    }
    await shelf.save();
    store.setState({ kept: rest });
  }

  return {
    open,
    addPhoto,
    remove,
    ids: () => [...kept()],
    has: async (id) =>
      kept().has(id) && (await files.size(pathOf(id))) !== null,
    bytesOf: (id) => files.readBytes(pathOf(id)),
    uriOf: (id) => files.uri(pathOf(id)),

    async erase() {
      await remove([...kept()]);
      await files.removeFolder(folder);
    },
  };
}
