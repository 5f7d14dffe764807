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

/** A migration that adds tables, and indexes given as `[table, fields, options]`. */
export const creating =
  (tables, indexes) =>
  async ({ context: { queryInterface, transaction } }) => {
    for (const [table, columns] of Object.entries(tables)) {
      await queryInterface.createTable(table, columns, { transaction });
    }
    for (const [table, fields, options] of indexes) {
      await queryInterface.addIndex(table, fields, { ...options, transaction });
    }
  };
