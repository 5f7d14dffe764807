// Which photos to send, fetch and forget, given the cloud's state.

import { rowsWhere } from "../views/rowsWhere.js";

// About 20 MB. Any other photo is fetched when it is first looked at.
const MOST_FETCHED_AHEAD = 50;

/** Also those that a restored server has lost, which are so sent again. */
export function unsentAmong(ids, { rows }, userId) {
  return ids.filter((id) => {
    const placement = rows.placement.get(id);
    return placement?.byUserId === userId && !placement.photoUrl;
  });
}

/** A refused placement keeps its photo until the user discards it. */
export function orphansAmong(ids, { rows, refused }) {
  return ids.filter(
    (id) =>
      !rows.placement.has(id) &&
      rowsWhere(refused, "recordId", id).length === 0,
  );
}

/** The photos of where cameras stand now, which are wanted where there is no signal. */
export function worthFetching({ rows }) {
  return rowsWhere(rows.placement, "removedAt", null)
    .filter(({ photoUrl }) => photoUrl)
    .sort((a, b) => Date.parse(b.placedAt) - Date.parse(a.placedAt))
    .slice(0, MOST_FETCHED_AHEAD)
    .map(({ id }) => id);
}
