import { ignore } from "../../camera-link/index.js";
import { withDeadline } from "../../transport/index.js";
import { failure } from "../failures.js";
import { createTurns } from "../timing.js";
import { persevere } from "../transfer/persevere.js";

const LONGEST_WAIT_MS = 2000;

const keyOf = (file, size) => `${file.key}-${size}`;

/** Thumbnails and previews, from the cache or else the camera. */
export function createPictures({ files, slot, saved }, cache) {
  const inTurn = createTurns();
  const withoutPicture = new Set();
  const underWay = new Set();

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
    const loading = inTurn(keyOf(file, size), work, signal);
    underWay.add(loading);
    try {
      return await loading;
    } catch (error) {
      const canShowItself = file.type === "photo" && !signal?.aborted;
      const keptPath = canShowItself && (await saved.findKept(file));
      if (!keptPath) throw error;
      return files.uri(keptPath);
    } finally {
      underWay.delete(loading);
    }
  }

  /** Waits for the pictures asked for so far, but not for one that has stalled. */
  function settled(signal) {
    const allSettled = () => Promise.allSettled([...underWay]);
    return withDeadline(LONGEST_WAIT_MS, allSettled, { signal }).catch(ignore);
  }

  return { load, settled, peek: (file, size) => cache.peek(keyOf(file, size)) };
}
