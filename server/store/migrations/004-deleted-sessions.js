import { DataTypes } from "sequelize";
import { createTables, key, required } from "./schema.js";

const { DATE, TEXT } = DataTypes;

const TABLES = {
  deleted_sessions: { id: key(required(TEXT)), createdAt: required(DATE) },
};

export const up = ({ context }) => createTables(context, TABLES, []);
