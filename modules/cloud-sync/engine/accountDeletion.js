import { once } from "es-toolkit/function";

/** Erases the local data of an account that was deleted, on this device or another. */
export function createAccountDeletion(accounts, session) {
  const listeners = [];

  // The session is erased last, so a restart after an interruption gets the 401 again and retries.
  async function eraseLocalData() {
    await Promise.allSettled(listeners.map((listener) => listener()));
    await accounts.eraseLocalData(session);
  }

  return {
    addListener: (listener) => listeners.push(listener),
    // Several concurrent requests can each report the deletion.
    eraseLocalData: once(eraseLocalData),
  };
}
