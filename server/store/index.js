import { RateLimiterPostgres } from "rate-limiter-flexible";
import { ConnectionError, Sequelize } from "sequelize";
import { MINUTE, SECOND } from "../durations.js";
import { SetupError } from "../settings.js";
import { createWakeups } from "../sync/wakeups.js";
import { createLookups } from "./lookups.js";
import { migrate } from "./migrate.js";
import { defineModels, RATE_LIMIT_TABLE } from "./models.js";
import { startNotifications } from "./notifications.js";
import { createOutbox } from "./outbox.js";
import { clearSessions, prune } from "./prune.js";
import { createFeedReader } from "./readFeed.js";
import { write } from "./write.js";

// PostgreSQL's classes for a lost connection, no resources and a shutdown; then Node's socket errors.
const OUTAGE_CODE = /^(08|53|57|E[A-Z]+$)/;
// The driver gives these no code.
const OUTAGE_MESSAGE = /^Connection terminated|is not queryable$/;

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
    pool: { max: 10, acquire: 15 * SECOND, idle: MINUTE },
    dialectOptions: {
      keepAlive: true,
      connectionTimeoutMillis: 10 * SECOND,
      // A frozen process must not hold its locks for ever.
      idle_in_transaction_session_timeout: MINUTE,
      // Compiling the feed's query takes far longer than running it.
      options: "-c jit=off",
    },
  });
  defineModels(sequelize);
  try {
    await migrate(sequelize);
    return sequelize;
  } catch (error) {
    await sequelize.close();
    if (!isOutage(error)) throw error;
    throw new SetupError(
      `Can't use the database at DATABASE_URL: ${error.message || error.original.code}`,
    );
  }
}

/** All that the server keeps, in PostgreSQL. */
export async function openStore(url, log) {
  const sequelize = await connect(url);
  const wakeups = createWakeups();
  const notifications = startNotifications({ sequelize, url, wakeups, log });

  return {
    ...createLookups({ sequelize }),
    ...createOutbox(sequelize),
    wakeups,
    isOutage,
    readFeed: createFeedReader(sequelize),

    async write(scope, change) {
      const { result, audience } = await write(sequelize, scope, change);
      await notifications.announce(audience);
      return result;
    },

    createLimiter: (rate) =>
      new RateLimiterPostgres({
        ...rate,
        storeClient: sequelize,
        tableName: RATE_LIMIT_TABLE,
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),

    prune: () => prune(sequelize),
    endAllSessions: () => clearSessions(sequelize),

    async close() {
      await notifications.stop();
      await sequelize.close();
    },
  };
}
