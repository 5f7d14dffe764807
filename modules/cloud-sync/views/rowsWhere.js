const NONE = Object.freeze([]);
const indexesByRows = new WeakMap();

function groupBy(rows, field) {
  const groups = new Map();
  for (const row of rows.values()) {
    const group = groups.get(row[field]);
    if (group) group.push(row);
    else groups.set(row[field], [row]);
  }
  return groups;
}

/**
 * The rows of one kind that have this value. The array is the same while the
 * rows are, so a store selector may return it. Copy it before sorting.
 */
export function rowsWhere(rows, field, value) {
  if (!indexesByRows.has(rows)) indexesByRows.set(rows, {});
  const indexes = indexesByRows.get(rows);
  indexes[field] ??= groupBy(rows, field);
  return indexes[field].get(value) ?? NONE;
}
