// Rows travel as one JSON value: for a large push, `bulkCreate` takes two to four times as long.
import { pick } from "@gloaming/modules/rules";
import { STORED_KINDS } from "./models.js";
import { pluck, runSql } from "./rows.js";

function changesTo(world, kind) {
  const changes = {
    added: [],
    changed: [],
    changedFields: new Set(),
    removedIds: [],
  };
  for (const id of world.touched[kind]) {
    const row = world.get(kind, id);
    const stored = world.base[kind]?.get(id);
    if (row && stored) {
      changes.changed.push(row);
      for (const field in row) {
        if (row[field] !== stored[field]) changes.changedFields.add(field);
      }
    } else if (row) {
      changes.added.push(row);
    } else if (stored) {
      changes.removedIds.push(id);
    }
  }
  return changes;
}

const givenRows = ({ tableName }) =>
  `json_populate_recordset(NULL::${tableName}, $1) AS given`;

/** Never an upsert: a race for an id must fail rather than overwrite. */
async function insert(db, { model, added }) {
  if (added.length === 0) return;
  if (model.name === "photo") {
    // JSON cannot carry bytes.
    await model.bulkCreate(added, {
      returning: false,
      transaction: db.transaction,
    });
  } else {
    await runSql(
      db,
      `INSERT INTO ${model.tableName} SELECT * FROM ${givenRows(model)}`,
      [JSON.stringify(added)],
    );
  }
}

async function update(db, { model, changed, changedFields }) {
  if (changedFields.size === 0) return;
  const assignments = [...changedFields].map(
    (field) => `"${field}" = given."${field}"`,
  );
  await runSql(
    db,
    `UPDATE ${model.tableName} AS stored SET ${assignments.join(", ")}
     FROM ${givenRows(model)} WHERE stored.id = given.id AND stored.id = ANY($2)`,
    [
      JSON.stringify(changed.map((row) => pick(row, ["id", ...changedFields]))),
      pluck(changed, "id"),
    ],
  );
}

async function remove({ sequelize, transaction }, { model, removedIds }) {
  if (removedIds.length === 0) return;
  await model.destroy({ where: { id: removedIds }, transaction });
  // All else that a user leaves behind goes by foreign key.
  if (model.name === "user") {
    await sequelize.models.receipt.destroy({
      where: { userId: removedIds },
      transaction,
    });
  }
}

export async function saveWorld(db, world) {
  const tables = STORED_KINDS.filter((kind) => world.touched[kind]).map(
    (kind) => ({
      model: db.sequelize.models[kind],
      ...changesTo(world, kind),
    }),
  );

  for (const table of tables.toReversed()) await remove(db, table);
  for (const table of tables) {
    // Updates go first: they free a serial or close a placement for a new row.
    await update(db, table);
    await insert(db, table);
  }
}
