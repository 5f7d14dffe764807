import { maxBy } from "es-toolkit/array";
import { fitsIn } from "../storage/room.js";
import { sizeOf } from "../timeline/index.js";
import { inSlices } from "../timing.js";

/** Works out which of the chosen files need saving, how long they would take and whether they fit. */
export function createPlanner({ files, saved, speedometer }, batches) {
  async function pickWanted(chosen, again) {
    const wanted = new Map();
    const isWanted = (file) =>
      !batches.has(file, "queued") && (again || !saved.placeOf(file));

    await inSlices(chosen, (slice) => {
      for (const file of slice.filter(isWanted)) wanted.set(file.key, file);
    });
    return [...wanted.values()];
  }

  return async function plan(cameraId, chosen, { again = false } = {}) {
    await Promise.all([batches.load(), saved.check(chosen)]);
    const freeBytes = await files.freeBytes();
    const wanted = await pickWanted(chosen, again);

    const bytes = sizeOf(wanted);
    // The gallery takes a copy, so for a moment a file is on the phone twice.
    const largest = maxBy(wanted, (file) => file.sizeBytes)?.sizeBytes ?? 0;
    const needed = bytes + largest + batches.of(cameraId).bytes.queued;

    return {
      files: wanted,
      bytes,
      seconds: bytes / speedometer.expected(),
      fits: fitsIn(freeBytes, needed),
      freeBytes,
    };
  };
}
