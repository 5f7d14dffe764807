import { DataTypes } from "sequelize";
import { Umzug } from "umzug";
import * as records from "./migrations/001-records.js";
import * as bookkeeping from "./migrations/002-bookkeeping.js";
import * as anyClient from "./migrations/003-any-client.js";
import * as deletedSessions from "./migrations/004-deleted-sessions.js";

const migrations = [
  { name: "001-records", ...records },
  { name: "002-bookkeeping", ...bookkeeping },
  { name: "003-any-client", ...anyClient },
  { name: "004-deleted-sessions", ...deletedSessions },
];

/** Umzug's own Sequelize storage would write outside our transaction. */
async function openLedger({ queryInterface, transaction }) {
  const name = { type: DataTypes.TEXT, primaryKey: true };
  await queryInterface.createTable("migrations", { name }, { transaction });
  return {
    async executed() {
      const rows = await queryInterface.select(null, "migrations", {
        transaction,
      });
      return rows.map((row) => row.name);
    },
    logMigration: ({ name }) =>
      queryInterface.bulkInsert("migrations", [{ name }], { transaction }),
    unlogMigration: ({ name }) =>
      queryInterface.bulkDelete("migrations", { name }, { transaction }),
  };
}

/** All or nothing, and one process at a time. */
export function migrate(sequelize) {
  return sequelize.transaction(async (transaction) => {
    await sequelize.query(
      "SELECT pg_advisory_xact_lock(hashtext('migrations'))",
      { transaction },
    );
    const context = {
      queryInterface: sequelize.getQueryInterface(),
      transaction,
    };
    const storage = await openLedger(context);
    await new Umzug({ migrations, context, storage }).up();
  });
}
