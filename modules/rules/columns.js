// The columnar layout of a sync page. Similar values are adjacent, so it compresses better than rows.

/** Converts a non-empty array of rows that have the same fields to `{field: values}`. */
export function convertRowsToColumns(rows) {
  const columns = {};
  for (const field of Object.keys(rows[0])) {
    columns[field] = rows.map((row) => row[field]);
  }
  return columns;
}

/** Converts `{field: values}`, which must include an `id` column, to an array of rows. */
export function convertColumnsToRows(columns) {
  const fields = Object.keys(columns);
  return columns.id.map((id, rowIndex) => {
    const row = {};
    for (const field of fields) row[field] = columns[field][rowIndex];
    return row;
  });
}
