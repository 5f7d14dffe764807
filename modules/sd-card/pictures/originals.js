import { uniq } from "es-toolkit/array";
import { failure } from "../failures.js";
import { nameOnPhone } from "../file.js";
import { requireRoom } from "../storage/room.js";
import { sizeOf } from "../timeline/index.js";
import { createTurns, loadOnce } from "../timing.js";
import { createFetcher } from "../transfer/fetcher.js";
import { createPart } from "../transfer/part.js";
import { createSpeedometer } from "../transfer/speedometer.js";

const MIME_TYPES = { photo: "image/*", video: "video/*" };

function mimeTypeOf(chosen) {
  const types = uniq(chosen.map(({ type }) => type));
  return types.length === 1 ? MIME_TYPES[types[0]] : "*/*";
}

/** Whole files to look at, play and share. They are cached, which does not make them saved. */
export function createOriginals(parts, cache) {
  const { files, folders, slot, saved, shareSheet, cameraNameOf } = parts;
  const partsFolder = `${folders.cache}/parts`;
  const speedometer = createSpeedometer();
  const fetchInto = createFetcher({ ...parts, speedometer }, "screen");
  const inTurn = createTurns();
  const sweepOldParts = loadOnce(() => files.removeFolder(partsFolder));
  // Another app may still be reading these after its sheet has closed.
  let lastShared = new Set();

  async function addToCache(cameraId, file, fill) {
    const name = nameOnPhone(file.cameraName ?? cameraNameOf(cameraId), file);
    await cache.trim(lastShared);
    return cache.add(file.key, { name, bytes: file.sizeBytes, cameraId }, fill);
  }

  async function fetchToCache(cameraId, file, options) {
    const remote = slot.overWifi(cameraId);
    const part = createPart(files, partsFolder, file);
    await sweepOldParts();
    try {
      await fetchInto(part, file, { ...options, remote });
      return await addToCache(cameraId, file, part.moveTo);
    } finally {
      speedometer.rest();
      await part.discard();
    }
  }

  async function bringToCache(cameraId, file, options) {
    const keptPath = await saved.findKept(file);
    if (!keptPath) return fetchToCache(cameraId, file, options);
    await requireRoom(files, file.sizeBytes);
    return addToCache(cameraId, file, (path) => files.copy(keptPath, path));
  }

  function cached(cameraId, file, options) {
    const work = async () =>
      (await cache.find(file.key)) ?? bringToCache(cameraId, file, options);
    return inTurn(file.key, work, options.signal);
  }

  async function uriOnPhone(file) {
    const keptPath = await saved.findKept(file);
    return keptPath ? files.uri(keptPath) : (await cache.find(file.key))?.uri;
  }

  async function original(cameraId, file, { signal, onProgress } = {}) {
    const report = (bytes) => onProgress?.(bytes / (file.sizeBytes || 1));
    const options = { signal, onProgress: report };
    return (
      (await uriOnPhone(file)) ?? (await cached(cameraId, file, options)).uri
    );
  }

  /** A video that the phone does not hold plays straight from the camera. */
  async function videoSource(cameraId, file, { signal } = {}) {
    const uri =
      (await uriOnPhone(file)) ??
      (await slot.overWifi(cameraId).playbackUrl(file, { signal }));
    return { uri };
  }

  async function share(cameraId, chosen, { signal, onProgress } = {}) {
    lastShared = new Set(chosen.map(({ key }) => key));
    const totalBytes = sizeOf(chosen) || 1;
    const paths = [];
    let doneBytes = 0;
    const report = (bytes) => onProgress?.((doneBytes + bytes) / totalBytes);

    for (const file of chosen) {
      const options = { signal, onProgress: report };
      paths.push((await cached(cameraId, file, options)).path);
      doneBytes += file.sizeBytes;
    }
    try {
      await shareSheet.open(paths, mimeTypeOf(chosen));
    } catch (cause) {
      throw failure("shareFailed", { cause });
    }
  }

  return { original, videoSource, share };
}
