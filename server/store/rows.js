import { Op, QueryTypes } from "sequelize";

// `db` is `{sequelize, transaction?}` throughout the store.

function withIsoTimes(row) {
  for (const field in row) {
    if (row[field] instanceof Date) row[field] = row[field].toISOString();
  }
  return row;
}

export async function findRows(
  { sequelize, transaction },
  kind,
  where,
  options,
) {
  const rows = await sequelize.models[kind].findAll({
    where,
    raw: true,
    transaction,
    ...options,
  });
  return rows.map(withIsoTimes);
}

/** Rows with any of the listed values, as `{field: values}`. Asks nothing if all lists are empty. */
export async function findAmong(db, kind, valuesByField, options) {
  const choices = Object.entries(valuesByField)
    .filter(([, values]) => values.length > 0)
    .map(([field, values]) => ({ [field]: [...new Set(values)] }));
  return choices.length > 0
    ? findRows(db, kind, { [Op.or]: choices }, options)
    : [];
}

export async function runSql({ sequelize, transaction }, sql, bind) {
  const rows = await sequelize.query(sql, {
    bind,
    transaction,
    type: QueryTypes.SELECT,
  });
  return rows.map(withIsoTimes);
}

export const pluck = (rows, field) => rows.flatMap((row) => row[field] ?? []);
