// `db` is `{sequelize, transaction?}` throughout the store. Times leave it as ISO strings.
import { DataTypes, Op, QueryTypes } from "sequelize";

const ISO_TIME = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

function spellOutTimes(row) {
  for (const field in row) {
    if (row[field] instanceof Date) row[field] = row[field].toISOString();
  }
  return row;
}

/** The rows of a kind that have any of the values in `{field: values}`. */
export async function findWithAny(db, kind, valuesByField, options) {
  if (Object.values(valuesByField).flat().length === 0) return [];
  const rows = await db.sequelize.models[kind].findAll({
    where: { [Op.or]: valuesByField },
    raw: true,
    transaction: db.transaction,
    ...options,
  });
  return rows.map(spellOutTimes);
}

/** SQL that selects a model's fields, or all of them, with times already as text. */
export function columnsOf(model, fields = Object.keys(model.getAttributes())) {
  const column = (field) => {
    const name = `${model.tableName}."${field}"`;
    const isTime = model.getAttributes()[field].type instanceof DataTypes.DATE;
    return isTime
      ? `to_char(${name} AT TIME ZONE 'UTC', ${ISO_TIME}) AS "${field}"`
      : name;
  };
  return fields.map(column).join(", ");
}

export const selectAll = (model) =>
  `SELECT ${columnsOf(model)} FROM ${model.tableName}`;

export const runSql = ({ sequelize, transaction }, sql, bind) =>
  sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT });

/** Runs `{name: query}` in one round trip, and resolves to `{name: rows}`. */
export async function selectEach(db, queries, bind) {
  const lists = Object.entries(queries).map(
    ([name, query]) =>
      `(SELECT coalesce(json_agg(found), '[]') FROM (${query}) AS found) AS "${name}"`,
  );
  const [rowsByName] = await runSql(db, `SELECT ${lists.join(", ")}`, bind);
  return rowsByName;
}

export const pluck = (rows, field) =>
  rows.map((row) => row[field]).filter((value) => value !== null);
