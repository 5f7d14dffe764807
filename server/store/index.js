import AsyncLock from "async-lock";
import { ConnectionError, Sequelize } from "sequelize";
import { MINUTE, SECOND } from "../durations.js";
import { SetupError } from "../settings.js";
import { createWakeups } from "../sync/wakeups.js";
import { openHotPath } from "./hotPath.js";
import { createLookups } from "./lookups.js";
import { migrate } from "./migrate.js";
import { defineModels } from "./models.js";
import { startNotifications } from "./notifications.js";
import { createOutbox } from "./outbox.js";
import { clearSessions, prune } from "./prune.js";
import { write } from "./write.js";

// PostgreSQL's classes for a lost connection, no resources and a shutdown; then Node's socket errors.
const OUTAGE_CODE = /^(08|53|57|E[A-Z]+$)/;
// The driver gives these no code.
const OUTAGE_MESSAGE =
  /^Connection terminated|^timeout exceeded|^Query read timeout|is not queryable$/;
// SQLSTATEs insufficient_privilege, invalid_schema_name and read_only_sql_transaction.
const UNWRITABLE_DATABASE_CODES = ["42501", "3F000", "25006"];

function isOutage(error) {
  const { code, message } = error.original ?? error;
  return (
    error instanceof ConnectionError ||
    OUTAGE_CODE.test(code) ||
    OUTAGE_MESSAGE.test(message)
  );
}

async function connect(url) {
  const sequelize = new Sequelize(url, {
    logging: false,
    define: { timestamps: false },
    pool: { max: 8, acquire: 15 * SECOND, idle: MINUTE },
    dialectOptions: {
      keepAlive: true,
      connectionTimeoutMillis: 10 * SECOND,
      // A frozen process must not hold its locks for ever.
      idle_in_transaction_session_timeout: MINUTE,
      // Compiling a query takes far longer than any of ours runs.
      options: "-c jit=off",
    },
  });
  defineModels(sequelize);
  try {
    await migrate(sequelize);
    return sequelize;
  } catch (error) {
    await sequelize.close();
    const isUnwritable = UNWRITABLE_DATABASE_CODES.includes(
      error.original?.code,
    );
    if (!isOutage(error) && !isUnwritable) throw error;
    throw new SetupError(
      `Can't use the database at DATABASE_URL: ${error.message || error.original.code}`,
    );
  }
}

/** All that the server keeps, in PostgreSQL. */
export async function openStore(url, log) {
  const sequelize = await connect(url);
  const hotPath = openHotPath(url, sequelize.models, log);
  const wakeups = createWakeups();
  const notifications = startNotifications({ sequelize, url, wakeups, log });
  // An account's writes run one at a time. Waiting in PostgreSQL, they would hold every connection.
  const turns = new AsyncLock({ maxPending: Infinity });

  return {
    ...createLookups(sequelize),
    ...createOutbox(sequelize),
    ...hotPath,
    wakeups,
    isOutage,

    async write(scope, change) {
      const { result, audience } = await turns.acquire(
        scope.emails?.[0] ?? "",
        () => write(sequelize, scope, change),
      );
      notifications.announce(audience);
      return result;
    },

    prune: () => prune(sequelize),
    endAllSessions: () => clearSessions(sequelize),

    async close() {
      await notifications.stop();
      await Promise.all([hotPath.close(), sequelize.close()]);
    },
  };
}
