import { failure } from "../failures.js";

// Android counts space that only the system may use, and edits need room to queue.
const RESERVE_BYTES = 200e6;

export const fitsIn = (freeBytes, bytes) => bytes + RESERVE_BYTES <= freeBytes;

export async function requireRoom(files, bytes) {
  if (!fitsIn(await files.freeBytes(), bytes)) throw failure("phoneFull");
}
