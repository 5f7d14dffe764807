import { failure } from "../failures.js";
import { requireRoom } from "../storage/room.js";
import { fetchBlocks } from "./blocks.js";
import { createPacer } from "./pacer.js";
import { persevere } from "./persevere.js";

/** Brings whole, checked files from a camera, with requests of one `priority`. */
export function createFetcher({ files, crypto, speedometer }, priority) {
  const pacer = createPacer(speedometer);
  const ignoresRanges = new WeakSet();

  // A phone's fetch reads a whole body into memory, so the file system does the fetching.
  async function fetchWhole({ remote, file, part, signal, onProgress }) {
    let counted = 0;

    function download({ url, extend, ...request }) {
      function onWritten(bytes) {
        extend();
        speedometer.count(bytes - counted);
        counted = bytes;
        onProgress(bytes);
      }
      return files
        .download(url, part.path, { ...request, onProgress: onWritten })
        .catch((cause) => Promise.reject(failure("unreadable", { cause })));
    }

    await part.discard();
    await remote.readWhole(file, { priority, signal }, download);
  }

  async function fetchRest(job, offset) {
    if (ignoresRanges.has(job.remote)) return fetchWhole(job);

    let arrived = offset;
    function onBytes(bytes) {
      speedometer.count(bytes);
      arrived += bytes;
      job.onProgress(arrived);
    }

    try {
      await fetchBlocks({ ...job, priority, onBytes }, offset, {
        pacer,
        crypto,
      });
    } catch (error) {
      if (error.code !== "rangeIgnored") throw error;
      ignoresRanges.add(job.remote);
      await fetchWhole(job);
    }
  }

  /**
   * Fills `part` with `file`, going on from what it holds. `onProgress` hears of
   * the bytes so far, and `onAdvance` whenever more of them are safely stored.
   */
  return function fetchInto(part, file, options) {
    const { remote, signal, onProgress, onAdvance } = options;
    let furthest = 0;

    return persevere(async (advanced) => {
      // Only new ground earns more tries, or a file that keeps starting over would never end.
      function onStored(offset) {
        if (offset <= furthest) return;
        furthest = offset;
        advanced();
        onAdvance?.();
      }

      const offset = await part.resume();
      await requireRoom(files, file.sizeBytes - offset);
      onProgress(offset);
      if (file.sizeBytes === 0) await files.write(part.path, "");
      await fetchRest(
        { remote, file, part, signal, onProgress, onStored },
        offset,
      );
      await part.checkSize();
      onStored(file.sizeBytes);
    }, signal);
  };
}
