import { signedInPhone } from "../support/phones.js";
import { createDisk } from "./disk.js";
import { createNetwork } from "./network.js";

const DAY_MS = 86_400_000;

/** One user's phone, with a wrong clock, a bad network and an app that gets killed. */
export async function startDevice({ cluster, chance, journal, account }) {
  const { userId } = account;
  const disk = createDisk();
  const network = createNetwork({ cluster, chance, journal, userId });
  const clockErrorMs = chance.pickone([-DAY_MS, 0, DAY_MS]);

  const phone = await signedInPhone(cluster.backend, {
    account,
    clock: () => Date.now() + clockErrorMs,
    platform: {
      storage: disk.storage,
      secrets: disk.secrets,
      async fetch(url, options) {
        if (disk.isDead()) throw new Error("The app was killed");
        return network.fetch(url, options);
      },
    },
  });

  const watchQueue = () =>
    phone.cloud.store.subscribe(({ waiting }) => journal.noteShown(waiting));

  async function restart() {
    await phone.close();
    disk.revive();
    await phone.restart();
    watchQueue();
  }

  watchQueue();
  return { account, chance, phone, disk, network, restart };
}
