import { startMailInbox } from "../../dev/mailInbox.js";
import { serverEnv } from "../../dev/serverEnv.js";
import { readSettings } from "../../server/index.js";
import { createLog } from "../../server/log.js";
import { serve } from "../../server/serve.js";
import { createMemoryStore } from "./store.js";

const NO_DATABASE = "postgres://unused.invalid/";

/** The server's own routes and rules, on collections held in memory. */
export async function startMemoryBackend({ env } = {}) {
  const inbox = await startMailInbox();
  const settings = readSettings({
    ...serverEnv({ databaseUrl: NO_DATABASE, smtpUrl: inbox.url }),
    ...env,
  });
  const api = await serve({
    store: createMemoryStore(),
    settings,
    log: createLog(settings.logLevel),
  });
  return {
    url: api.url,
    inbox,
    async close() {
      await api.close();
      await inbox.close();
    },
  };
}
