const COUNTER_DIGITS = 8;

/**
 * Edit ids are UUIDs that share a random start and end in a count. A batch of
 * them compresses to almost nothing, and its receipts lie together in the database.
 */
export function createEditIds(randomUuid) {
  const start = randomUuid.slice(0, -COUNTER_DIGITS);
  let count = 0;
  return () => start + (count++).toString(16).padStart(COUNTER_DIGITS, "0");
}
