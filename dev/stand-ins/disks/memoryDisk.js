/** Files in a Map of path to bytes. It waits for nothing, so it suits mock timers. */
export default function createMemoryDisk(contents = new Map()) {
  async function readBytes(path) {
    if (!contents.has(path)) throw new Error(`No such file: ${path}`);
    return contents.get(path);
  }

  return {
    readBytes,
    size: async (path) => contents.get(path)?.length ?? null,
    uri: async (path) => `memory:${path}`,

    async append(path, bytes) {
      const before = contents.get(path) ?? Buffer.alloc(0);
      contents.set(path, Buffer.concat([before, bytes]));
    },

    async move(from, to) {
      contents.set(to, await readBytes(from));
      contents.delete(from);
    },

    async remove(path) {
      contents.delete(path);
    },

    async removeFolder(folder) {
      for (const path of contents.keys()) {
        if (path.startsWith(`${folder}/`)) contents.delete(path);
      }
    },
  };
}
