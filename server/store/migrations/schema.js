import { DataTypes } from "sequelize";

export const required = (type) => ({ type, allowNull: false });

export const key = (column) => ({ ...column, primaryKey: true });

export const oneOf = (...values) => required(DataTypes.ENUM(...values));

export const link = (model, onDelete) => ({
  type: DataTypes.UUID,
  references: { model },
  onDelete,
});

export const childOf = (model) => ({
  ...link(model, "CASCADE"),
  allowNull: false,
});

/** Each index is `[table, fields, options]`. */
export async function createTables(
  { queryInterface, transaction },
  tables,
  indexes,
) {
  for (const [table, columns] of Object.entries(tables)) {
    await queryInterface.createTable(table, columns, { transaction });
  }
  for (const [table, fields, options] of indexes) {
    await queryInterface.addIndex(table, fields, { ...options, transaction });
  }
}

export const alterTable = ({ queryInterface, transaction }, change) =>
  queryInterface.sequelize.query(`ALTER TABLE ${change}`, { transaction });
