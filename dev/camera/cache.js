import { LRUCache } from "lru-cache";

/** Remembers the last `max` results of a function whose arguments are plain data. */
export function cached(max, work) {
  const results = new LRUCache({
    max,
    memoMethod: (key) => work(...JSON.parse(key)),
  });
  return (...values) => results.memo(JSON.stringify(values));
}
