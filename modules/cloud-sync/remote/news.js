import { RECORD_KINDS } from "../../rules/index.js";

/**
 * What the server has to tell from a cursor on: `changes` is `{kind: Map(id →
 * row, or null if gone)}`. When `isEverything`, a row that is not mentioned has gone too.
 */
export const emptyNews = (cursor) => ({
  cursor,
  more: true,
  isEverything: cursor === null,
  wasRestored: false,
  changes: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()])),
});

export function withPage(
  earlier,
  { cursor, more, reset, changes, tombstones },
) {
  const news = reset ? emptyNews(null) : earlier;
  for (const kind of RECORD_KINDS) {
    tombstones[kind]?.forEach((id) => news.changes[kind].set(id, null));
    changes[kind]?.forEach((row) => news.changes[kind].set(row.id, row));
  }
  const wasRestored = earlier.wasRestored || reset === "restored";
  return { ...news, cursor, more, wasRestored };
}
