import { startChore } from "./chore.js";
import { createVault } from "./claims/vault.js";
import { HOUR } from "./durations.js";
import { createLog } from "./log.js";
import { serve } from "./serve.js";
import { SetupError } from "./settings.js";
import { expireInvites } from "./sharing/expiry.js";
import { openStore } from "./store/index.js";

async function checkSecretKey(store, { secretKey }) {
  const camera = await store.findAnyClaim();
  if (camera && !createVault(secretKey).opens(camera)) {
    throw new SetupError(
      "SECRET_KEY is not the key that this database's camera secrets were stored with",
    );
  }
}

/** Starts the API on PostgreSQL. */
export async function startServer(settings) {
  const log = createLog(settings.logLevel);
  const store = await openStore(settings.databaseUrl, log);
  let api;
  try {
    await checkSecretKey(store, settings);
    api = await serve({ store, settings, log });
  } catch (error) {
    await store.close();
    throw error;
  }

  const pruning = startChore(
    { name: "Pruning", everyMs: HOUR, log },
    async () => {
      await expireInvites(store);
      await store.prune();
    },
  );
  log.info({ url: api.url, region: settings.dataRegion }, "Listening");

  async function stop() {
    await Promise.all([api.close(), pruning.stop()]);
    await store.close();
    log.info("Stopped");
  }

  let stopped;
  return { url: api.url, close: () => (stopped ??= stop()) };
}
