import { randomUUID } from "node:crypto";
import pg from "pg";
import { startChore } from "../chore.js";
import { SECOND } from "../durations.js";
import { runSql } from "./rows.js";

const CHANNEL = "gloaming_feed";
const CHECK_EVERY = 2 * SECOND;
const TIMEOUT = 5 * SECOND;
// A payload holds 8,000 bytes.
const USERS_PER_NOTICE = 200;

/** Wakes the long polls of every process when a feed moves. */
export function startNotifications({ sequelize, url, wakeups, log }) {
  const processId = randomUUID();
  let listener = null;

  function hear({ payload }) {
    const [sender, ...userIds] = payload.split(" ");
    if (sender !== processId) wakeups.wake(userIds);
  }

  async function connect() {
    listener = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: TIMEOUT,
      query_timeout: TIMEOUT,
    });
    listener.on("notification", hear).on("error", () => listening.run());
    await listener.connect();
    await listener.query(`LISTEN ${CHANNEL}`);
    // Anything may have happened while nobody was listening.
    wakeups.wakeEveryone();
  }

  async function keepListening() {
    try {
      await (listener ? listener.query("SELECT") : connect());
    } catch (error) {
      listener.end();
      listener = null;
      throw error;
    }
  }

  const listening = startChore(
    { name: "Listening for changes", everyMs: CHECK_EVERY, log },
    keepListening,
  );

  return {
    /** Call after the commit: a NOTIFY inside a transaction would make all commits queue up. */
    async announce(userIds) {
      wakeups.wake(userIds);
      for (let from = 0; from < userIds.length; from += USERS_PER_NOTICE) {
        const notice = [
          processId,
          ...userIds.slice(from, from + USERS_PER_NOTICE),
        ];
        await runSql({ sequelize }, "SELECT pg_notify($1, $2)", [
          CHANNEL,
          notice.join(" "),
        ]).catch((error) =>
          log.warn(
            { error },
            "Other processes will see a change only at the next poll",
          ),
        );
      }
    },
    async stop() {
      await listening.stop();
      await listener?.end();
    },
  };
}
