import pg from "pg";
import { spawnServer, startServerNeeds } from "../support/server.js";
import { flagsToRunWithout } from "./sabotage.js";

/** Two real server processes on one database, `without` one of their guards if it is named. */
export async function startCluster({ without } = {}) {
  const needs = await startServerNeeds();
  const env = { ...needs.env, RATE_LIMIT_FACTOR: "100000" };
  const execArgv = without ? flagsToRunWithout(without) : [];
  const spawn = () => spawnServer(env, { execArgv });
  const servers = await Promise.all([spawn(), spawn()]);
  const pool = new pg.Pool({ connectionString: needs.databaseUrl, max: 2 });
  let replacing = null;

  async function replaceSecond() {
    await servers[1].kill();
    servers[1] = await spawn();
    replacing = null;
  }

  return {
    /** The first server is never killed, so accounts are made and checked there. */
    backend: { url: servers[0].url, inbox: needs.inbox },
    urls: () => servers.map(({ url }) => url),
    query: async (sql, values) => (await pool.query(sql, values)).rows,

    /** Says whether there was one to kill. */
    killServer() {
      if (replacing) return false;
      replacing = replaceSecond();
      return true;
    },

    async close() {
      await replacing;
      await pool.end();
      await Promise.all(servers.map((server) => server.kill()));
      await needs.close();
    },
  };
}
