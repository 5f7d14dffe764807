import { ignore } from "../../camera-link/index.js";
import { failure } from "../failures.js";
import { createTurns, persevere } from "../timing.js";

const keyOf = (file, size) => `${file.key}-${size}`;

/** Thumbnails and previews, from the cache or else the camera. */
export function createPictures({ files, slot, saved }, cache) {
  const inTurn = createTurns();
  const withoutPicture = new Set();

  async function fetchPicture(cameraId, file, size, signal) {
    const key = keyOf(file, size);
    if (withoutPicture.has(key)) throw failure("noPicture");
    const read = () =>
      slot.overWifi(cameraId).readPicture(file, size, { signal });
    try {
      return await persevere(read, signal);
    } catch (error) {
      if (error.code !== "noThumbnail") throw error;
      withoutPicture.add(key);
      throw failure("noPicture");
    }
  }

  async function findOrFetch(cameraId, file, size, signal) {
    const key = keyOf(file, size);
    const cached = await cache.find(key);
    if (cached) return cached.uri;

    const bytes = await fetchPicture(cameraId, file, size, signal);
    const entry = { name: `${key}.jpg`, bytes: bytes.length, cameraId };
    const { uri } = await cache.add(key, entry, (path) =>
      files.write(path, bytes),
    );
    cache.trim().catch(ignore);
    return uri;
  }

  async function load(cameraId, file, size, { signal } = {}) {
    const work = () => findOrFetch(cameraId, file, size, signal);
    try {
      return await inTurn(keyOf(file, size), work, signal);
    } catch (error) {
      const canShowItself = file.type === "photo" && !signal?.aborted;
      const keptPath = canShowItself && (await saved.findKept(file));
      if (!keptPath) throw error;
      return files.uri(keptPath);
    }
  }

  return { load, peek: (file, size) => cache.peek(keyOf(file, size)) };
}
