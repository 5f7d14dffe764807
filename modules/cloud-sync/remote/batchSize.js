import { LIMITS } from "../../rules/index.js";

// A UTF-16 code unit is at most 3 bytes of UTF-8. Dividing by 4 leaves room for the rest of the body.
const MAX_BATCH_LENGTH = LIMITS.pushBytes / 4;

/** Returns how many of `edits`, from the start, fit in one push. The first edit always counts. */
export function getBatchSize(edits) {
  let totalLength = 0;
  for (const [index, edit] of edits.entries()) {
    totalLength += JSON.stringify(edit).length;
    if (totalLength > MAX_BATCH_LENGTH && index > 0) return index;
  }
  return edits.length;
}
