import { asFailure } from "../local/failure.js";

/** Opens the local store and then syncs, until stopped. Either may be called at any time. */
export function createLifecycle({ ledger, loop, store, subscribe }) {
  let isWanted = false;
  let opening = null;
  let closing = null;
  let subscriptions = [];

  async function open() {
    if (closing) await closing;
    store.setState({ loadError: null });
    try {
      await ledger.open();
    } catch (error) {
      isWanted = false;
      store.setState({ ready: false, loadError: asFailure(error) });
      return;
    }
    subscriptions = subscribe();
    loop.start();
  }

  async function close() {
    await opening;
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    await loop.stop();
    await ledger.close();
  }

  return {
    start() {
      if (!isWanted) opening = open();
      isWanted = true;
      return opening;
    },

    async stop() {
      if (isWanted) closing = close();
      isWanted = false;
      await closing;
    },
  };
}
