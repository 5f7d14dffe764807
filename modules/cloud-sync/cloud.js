import { createStore } from "zustand/vanilla";
import { createEditActions } from "./edits/actions.js";
import { createEditIds } from "./edits/ids.js";
import { createLedger } from "./edits/ledger.js";
import { createAccountDeletion } from "./engine/accountDeletion.js";
import { followConnectivity } from "./engine/connectivity.js";
import { createDepartures } from "./engine/departures.js";
import { createExchange } from "./engine/exchange.js";
import { createLifecycle } from "./engine/lifecycle.js";
import { createLoop } from "./engine/loop.js";
import { followPush } from "./engine/push.js";
import { describeStorageFailure } from "./local/failure.js";
import { createKeyring } from "./local/keyring.js";
import { emptyRows } from "./local/replica.js";
import { createVault } from "./local/vault.js";
import { createOnlineActions } from "./remote/actions.js";
import { createApi } from "./remote/api.js";
import { createFeed } from "./remote/feed.js";
import { createSelectors } from "./views/selectors.js";

const initialState = () => ({
  ready: false,
  loaded: false,
  loadError: null,
  rows: emptyRows(),
  status: { phase: "syncing", lastSyncAt: null },
  waiting: [],
  refused: [],
});

/** The signed-in account's records: read from the phone, edited offline, kept in step. */
export function createCloud({ platform, accounts, clock = () => Date.now() }) {
  const { session } = accounts.store.getState();
  const { userId, deviceId, token } = session;
  const now = () => new Date(clock()).toISOString();
  const newId = () => platform.crypto.randomUUID();
  const newEditId = createEditIds(newId());

  const store = createStore(initialState);
  const ledger = createLedger({ storage: platform.storage, session, store });
  const keyring = createKeyring(createVault(platform.secrets, userId));
  const departures = createDepartures(keyring);
  const accountDeletion = createAccountDeletion(accounts, session);
  const parts = { store, ledger, keyring, session, now, newId, newEditId };

  function setStatus(status) {
    if (!store.getState().loaded) return;
    const lastSyncAt = ledger.checkpoint().syncedAt;
    store.setState({ status: { ...status, lastSyncAt } });
  }

  function onUnauthorized(error) {
    if (error.code === "accountDeleted") {
      // After a storage error the session stays stored, so the next sync retries.
      accountDeletion.eraseLocalData().catch(() => {});
    } else {
      accounts.expire(session);
    }
  }

  const call = createApi(platform, { token, onUnauthorized });
  const exchange = createExchange({
    ...parts,
    departures,
    feed: createFeed(call),
    onBusy: () => setStatus({ phase: "syncing" }),
  });
  const loop = createLoop({ exchange, setStatus });
  const edits = createEditActions({ ...parts, onQueued: loop.wake });

  const { syncNow } = loop;
  const { start, stop } = createLifecycle({
    ledger,
    loop,
    store,
    subscribe: () => [
      accounts.onSessionEnd(stop),
      followConnectivity(platform.connectivity, loop.interrupt),
      followPush(platform.push, { ...parts, ...edits, syncNow }),
    ],
  });

  return {
    store,
    select: createSelectors(userId),
    userId,
    deviceId,
    start,
    stop,
    syncNow,
    setPaused: loop.setPaused,
    setForeground: loop.setForeground,
    onCameraGone: departures.subscribe,
    onAccountDeleted: accountDeletion.addListener,

    ...edits,
    ...createOnlineActions({ call, syncNow, newId }),

    passFor: async (cameraId) =>
      (await keyring.getPass(cameraId))?.token ?? null,
    rememberClaim: keyring.saveClaim,
    recallClaim: keyring.getClaim,

    async deleteAccount() {
      await call("DELETE", "/account");
      await accountDeletion.eraseLocalData().catch(describeStorageFailure);
    },
  };
}
