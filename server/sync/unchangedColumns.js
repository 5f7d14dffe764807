import { pickBy } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { readCursor } from "./cursor.js";

/**
 * Removes the camera columns that the client already has from a push's columnar `page`.
 * `previousCameras` maps the id of each camera that the push changed to its row before the push.
 */
export function omitUnchangedColumns(page, since, previousCameras) {
  const columns = page.changes.camera;
  if (!columns || page.reset) return page;

  // The client holds `previousRows` only if this push wrote every feed entry after `since`.
  const previousRows = columns.id.map((id) => previousCameras.get(id));
  const entryCount =
    readCursor(page.cursor).position - readCursor(since).position;
  if (entryCount !== previousRows.length || !previousRows.every(Boolean)) {
    return page;
  }

  const changedColumns = pickBy(columns, (values, field) =>
    values.some((value, index) => !isEqual(value, previousRows[index][field])),
  );
  return {
    ...page,
    changes: { camera: { id: columns.id, ...changedColumns } },
  };
}
