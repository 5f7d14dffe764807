import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { startMailInbox } from "../../dev/mailInbox.js";
import { serverEnv } from "../../dev/serverEnv.js";
import { readSettings, startServer } from "../../server/index.js";
import { createTestDatabase } from "./database.js";

const SERVER_MAIN = fileURLToPath(
  new URL("../../server/main.js", import.meta.url),
);

/** A database and a mail inbox, with the settings that name them. */
export async function startServerNeeds() {
  const database = await createTestDatabase();
  const inbox = await startMailInbox();
  return {
    env: serverEnv({ databaseUrl: database.url, smtpUrl: inbox.url }),
    databaseUrl: database.url,
    inbox,
    close: () => Promise.all([inbox.close(), database.drop()]),
  };
}

/** The real server in this process, with a database and a mail inbox of its own. */
export async function startTestServer({ env: overrides } = {}) {
  const needs = await startServerNeeds();
  const env = { ...needs.env, ...overrides };
  const server = await startServer(readSettings(env));
  async function close() {
    await server.close();
    await needs.close();
  }
  return { ...needs, url: server.url, env, close };
}

/** One more server on a test's database, with some settings changed. */
export const startBeside = ({ env }, overrides) =>
  startServer(readSettings({ ...env, ...overrides }));

/** The real server in a process of its own. `lines` emits each "line" of its log. */
export async function spawnServer(env, { execArgv = [] } = {}) {
  const child = spawn(process.execPath, [...execArgv, SERVER_MAIN], {
    env: { ...env, LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "close").then(([code]) => code);
  const lines = createInterface({ input: child.stdout });

  const url = await new Promise((resolve, reject) => {
    lines.on("line", (line) => {
      if (line.includes('"url"')) resolve(JSON.parse(line).url);
    });
    exited.then((code) => reject(new Error(`The server exited with ${code}`)));
  });

  function endWith(signal) {
    child.kill(signal);
    return exited;
  }
  return {
    url,
    process: child,
    lines,
    stop: () => endWith("SIGTERM"),
    kill: () => endWith("SIGKILL"),
  };
}

/** Two servers that start at once on one empty database, so both try to migrate it. */
export async function startTwoProcesses() {
  const needs = await startServerNeeds();
  const start = async () => ({
    ...(await spawnServer(needs.env)),
    inbox: needs.inbox,
  });
  const processes = await Promise.all([start(), start()]);
  async function close() {
    await Promise.all(processes.map(({ stop }) => stop()));
    await needs.close();
  }
  return { ...needs, processes, close };
}
