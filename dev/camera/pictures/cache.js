import { LRUCache } from "lru-cache";

/** Remembers the last `max` results of a function whose arguments are plain data. */
export function cached(max, draw) {
  const results = new LRUCache({
    max,
    memoMethod: (key) => draw(...JSON.parse(key)),
  });
  return (...values) => results.memo(JSON.stringify(values));
}
