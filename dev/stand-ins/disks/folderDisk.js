import fs from "node:fs/promises";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";

/** Real files under `folder`. */
export default function createFolderDisk(folder) {
  const locate = (path) => join(folder, path);

  async function destination(path) {
    await fs.mkdir(dirname(locate(path)), { recursive: true });
    return locate(path);
  }

  async function size(path) {
    try {
      return (await fs.stat(locate(path))).size;
    } catch (error) {
      if (error.code === "ENOENT") return null;
      throw error;
    }
  }

  return {
    size,
    readBytes: (path) => fs.readFile(locate(path)),
    append: async (path, bytes) =>
      fs.appendFile(await destination(path), bytes),
    move: async (from, to) => fs.rename(locate(from), await destination(to)),
    remove: (path) => fs.rm(locate(path), { force: true }),
    removeFolder: (path) =>
      fs.rm(locate(path), { force: true, recursive: true }),
    uri: async (path) => pathToFileURL(locate(path)).href,
  };
}
