import { encode } from "./format.js";
import { storageKeys } from "./keys.js";
import { createVault } from "./vault.js";

const INSTALL_MARKER = "sync/installed";
const SESSION = "session";

/** The stored session, and a note of each account that has data on this phone. */
export function createSessions({ storage, secrets }) {
  const vault = createVault(secrets, "accounts");

  async function knownUserIds() {
    return [...(await vault.names())].filter((name) => name !== SESSION);
  }

  /** iOS keeps the secure store when the app is deleted. */
  async function eraseEarlierInstall() {
    if (await storage.getItem(INSTALL_MARKER)) return;
    await vault.remove(SESSION);
    for (const userId of await knownUserIds()) {
      await createVault(secrets, userId).erase();
    }
    await vault.erase();
    await storage.setItem(INSTALL_MARKER, encode(true));
  }

  return {
    /** A session that expired comes back without its token. */
    async read() {
      await eraseEarlierInstall();
      return vault.get(SESSION);
    },

    async save(session) {
      const { userId, email, deviceId } = session;
      await eraseEarlierInstall();
      await vault.set(userId, { email, deviceId });
      await vault.set(SESSION, session);
    },

    async earlierDeviceId(email) {
      const accounts = await Promise.all((await knownUserIds()).map(vault.get));
      return accounts.findLast((account) => account?.email === email)?.deviceId;
    },

    async erase({ userId }) {
      const { root, checkpoint } = storageKeys(userId);
      // Without its cursor, whatever an interrupted erase leaves is pulled afresh.
      await storage.removeItem(checkpoint);
      const storedKeys = await storage.getAllKeys();
      const keys = storedKeys.filter((key) => key.startsWith(root));
      if (keys.length > 0) await storage.multiRemove(keys);
      await createVault(secrets, userId).erase();
      await vault.remove(userId);
      await vault.remove(SESSION);
    },
  };
}
