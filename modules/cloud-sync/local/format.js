import { Failure } from "../../transport/index.js";

/**
 * Step n turns `(value, key)` of format n + 1 into the next format. A release
 * that changes what is stored adds a step, and old values upgrade as they are read.
 */
const UPGRADES = [];
const FORMAT = UPGRADES.length + 1;

export const encode = (value) => JSON.stringify({ format: FORMAT, value });

export function decode(text, key) {
  if (text === null) return null;
  const { format, value } = JSON.parse(text);
  if (format > FORMAT) {
    throw new Failure(
      "updateNeeded",
      "A newer Gloaming saved your cameras on this phone. Update the app to open them.",
    );
  }
  return UPGRADES.slice(format - 1).reduce(
    (older, upgrade) => upgrade(older, key),
    value,
  );
}
