/** Doubles with each attempt. The jitter keeps phones from retrying in step. */
export function backoffDelay(
  attempt,
  { baseMs = 500, maxMs = 30_000, random = Math.random } = {},
) {
  const ceiling = Math.min(maxMs, baseMs * 2 ** attempt);
  return Math.round((ceiling * (1 + random())) / 2);
}
