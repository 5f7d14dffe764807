import pLimit from "p-limit";

/** Erases the local data of an account that was deleted, on this device or another. */
export function createAccountDeletion(accounts, session) {
  const listeners = [];
  // Several concurrent requests can each report the deletion.
  const runSerially = pLimit(1);
  let isErased = false;

  // The session is erased last, so after a failure the next request gets the 401 again and retries.
  async function eraseLocalData() {
    if (isErased) return;
    for (const listener of listeners) await listener();
    await accounts.eraseLocalData(session);
    isErased = true;
  }

  return {
    addListener: (listener) => listeners.push(listener),
    eraseLocalData: () => runSerially(eraseLocalData),
  };
}
