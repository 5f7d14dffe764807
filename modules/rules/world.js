/** One kind's rows, by their value in one field. */
function createIndex(field, rows) {
  const groups = new Map();
  const index = {
    rowsWith: (value) => [...(groups.get(value)?.values() ?? [])],
    drop: (row) => groups.get(row[field]).delete(row.id),
    add(row) {
      const group = groups.get(row[field]) ?? new Map();
      groups.set(row[field], group.set(row.id, row));
    },
  };
  rows?.forEach(index.add);
  return index;
}

/**
 * The rows that edits are judged against, as `{kind: Map(id → row)}`. Changes
 * go to copies, so `base` is left as it was and whatever is untouched keeps
 * its identity.
 */
export function createWorld(base) {
  const rows = { ...base };
  const touched = {};
  const indexes = {};

  const get = (kind, id) => rows[kind]?.get(id);

  function where(kind, field, value) {
    indexes[kind] ??= {};
    indexes[kind][field] ??= createIndex(field, rows[kind]);
    return indexes[kind][field].rowsWith(value);
  }

  function replace(kind, id, row) {
    if (!touched[kind]) {
      touched[kind] = new Set();
      rows[kind] = new Map(rows[kind]);
    }
    touched[kind].add(id);

    const previous = get(kind, id);
    for (const index of Object.values(indexes[kind] ?? {})) {
      if (previous) index.drop(previous);
      if (row) index.add(row);
    }
    if (row) rows[kind].set(id, row);
    else rows[kind].delete(id);
    return row;
  }

  return {
    base,
    rows,
    touched,
    get,
    where,
    put: (kind, row) => replace(kind, row.id, row),
    patch: (kind, id, fields) =>
      replace(kind, id, { ...get(kind, id), ...fields }),
    remove: (kind, id) => replace(kind, id, undefined),
  };
}
