import { decodeText, encodeText } from "@gloaming/modules/transport";
import { Directory, File, FileMode, Paths } from "expo-file-system";

// The app's folders move when iOS updates it, so callers only ever hold relative paths.
function locate(path) {
  const [root, ...names] = path.split("/");
  return [{ cache: Paths.cache, documents: Paths.document }[root], ...names];
}

const fileAt = (path) => new File(...locate(path));

function destination(path) {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeIfThere(entry) {
  if (entry.exists) entry.delete();
}

async function append(path, content) {
  const bytes = typeof content === "string" ? encodeText(content) : content;
  const file = destination(path);
  if (!file.exists) file.create();
  const expectedSize = file.size + bytes.length;

  const handle = file.open(FileMode.Append);
  try {
    await handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
  // On a full disk Android can write a part of the bytes and report nothing.
  if (file.size !== expectedSize) throw new Error("The write was cut short.");
}

/** The app's own files, by paths that start with `documents/` or `cache/`. */
export default {
  append,
  freeBytes: async () => Paths.availableDiskSpace,
  uri: async (path) => fileAt(path).uri,
  readBytes: async (path) => fileAt(path).bytes(),
  remove: async (path) => removeIfThere(fileAt(path)),
  removeFolder: async (path) => removeIfThere(new Directory(...locate(path))),

  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  // iOS refuses the whole of `text()` if a kill left half a character at the end.
  async readText(path) {
    const file = fileAt(path);
    return file.exists ? decodeText(await file.bytes()) : null;
  },

  async write(path, content) {
    removeIfThere(fileAt(path));
    await append(path, content);
  },

  move: async (from, to) =>
    fileAt(from).move(destination(to), { overwrite: true }),

  copy: async (from, to) =>
    fileAt(from).copy(destination(to), { overwrite: true }),

  async download(url, path, { headers, signal, onProgress }) {
    await File.downloadFileAsync(url, destination(path), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },
};
