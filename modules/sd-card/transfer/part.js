import { failure } from "../failures.js";

/**
 * A download on its way. It holds only checked bytes, from the file's start, and
 * beside it lies the camera's version tag for them. Without that it starts over.
 */
export function createPart(files, folder, file) {
  const path = `${folder}/${file.key}.part`;
  const versionPath = `${path}.version`;
  let version = null;

  async function discard() {
    await files.remove(versionPath);
    await files.remove(path);
  }

  /** How many bytes are already here. */
  async function resume() {
    version = await files.readText(versionPath);
    const size = version === null ? 0 : ((await files.size(path)) ?? 0);
    return size <= file.sizeBytes ? size : 0;
  }

  async function rejectAsDamaged() {
    await discard();
    throw failure("damaged");
  }

  async function add(start, block) {
    const blockVersion = block.version ?? "";
    if (start > 0) {
      if (blockVersion !== version) await rejectAsDamaged();
      return files.append(path, block.bytes);
    }
    await files.write(path, block.bytes);
    version = blockVersion;
    if (block.bytes.length < file.sizeBytes) {
      await files.write(versionPath, version);
    }
  }

  async function checkSize() {
    if ((await files.size(path)) !== file.sizeBytes) await rejectAsDamaged();
  }

  async function moveTo(destination) {
    await files.move(path, destination);
    await files.remove(versionPath);
  }

  return { path, resume, add, checkSize, moveTo, discard };
}
