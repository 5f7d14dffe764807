import { STORED_KINDS } from "./models.js";

function changesTo(world, kind) {
  const changes = { added: [], changed: [], removedIds: [] };
  for (const id of world.touched[kind]) {
    const row = world.get(kind, id);
    const wasStored = world.base[kind]?.has(id);
    if (row) changes[wasStored ? "changed" : "added"].push(row);
    else if (wasStored) changes.removedIds.push(id);
  }
  return changes;
}

export async function saveWorld({ sequelize, transaction }, world) {
  const tables = STORED_KINDS.filter((kind) => world.touched[kind]).map(
    (kind) => ({
      model: sequelize.models[kind],
      ...changesTo(world, kind),
    }),
  );

  for (const { model, removedIds: id } of tables.toReversed()) {
    if (id.length > 0) await model.destroy({ where: { id }, transaction });
  }
  // Changes go first: they free a serial or close a placement for a new row.
  // New rows are plain inserts, so a race for an id fails rather than overwrites.
  for (const { model, changed, added } of tables) {
    const updateOnDuplicate = Object.keys(model.getAttributes());
    await model.bulkCreate(changed, {
      updateOnDuplicate,
      returning: false,
      transaction,
    });
    await model.bulkCreate(added, { returning: false, transaction });
  }
}
