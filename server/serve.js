import { createApp } from "./app.js";
import { createVault } from "./claims/vault.js";
import { listen } from "./http/listen.js";
import { createRateLimits } from "./http/rateLimits.js";
import { startMailer } from "./mail/mailer.js";
import { createWriter } from "./sync/writer.js";

/** Serves the API on a store. */
export async function serve({ store, settings, log }) {
  const stopping = new AbortController();
  const vault = createVault(settings.secretKey);
  const mailer = startMailer({ store, settings, log });
  const app = createApp({
    store,
    settings,
    log,
    vault,
    mailer,
    writer: createWriter({ store, vault }),
    limit: createRateLimits({ store, vault, settings, log }),
    stopping: stopping.signal,
  });

  const http = await listen(app, settings).catch(async (error) => {
    await mailer.stop();
    throw error;
  });

  return {
    url: http.url,
    async close() {
      stopping.abort();
      store.wakeups.wakeEveryone();
      await http.close();
      await mailer.stop();
    },
  };
}
