import { decodeText, encodeText } from "@gloaming/modules/transport";

/** The phone's files, kept on one of the disks in `disks/`. */
export default function createFiles(phone, disk) {
  const freeBytes = async () => phone.store.getState().freeBytes;

  async function append(path, content) {
    const bytes = typeof content === "string" ? encodeText(content) : content;
    if (bytes.length > (await freeBytes())) {
      throw new Error("No space left on device");
    }
    await disk.append(path, bytes);
  }

  async function write(path, content) {
    await disk.remove(path);
    await append(path, content);
  }

  async function readText(path) {
    if ((await disk.size(path)) === null) return null;
    return decodeText(await disk.readBytes(path));
  }

  // As on Android, a failure hides the status and leaves a partial file behind.
  async function download(url, path, { headers, signal, onProgress }) {
    const get = phone.air?.fetch ?? fetch;
    const response = await get(url, { headers, signal });
    if (!response.ok) throw new Error("Unable to download a file");

    await write(path, "");
    let bytesWritten = 0;
    for await (const chunk of response.body) {
      if (signal.aborted) throw new Error("The operation was aborted.");
      await append(path, chunk);
      bytesWritten += chunk.length;
      onProgress(bytesWritten);
    }
  }

  return {
    ...disk,
    append,
    write,
    readText,
    download,
    freeBytes,
    copy: async (from, to) => write(to, await disk.readBytes(from)),
  };
}
