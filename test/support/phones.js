// The app's own sync engine on a phone made of stand-ins. A `backend` is `{url}`.
import { randomUUID } from "node:crypto";
import { createAccounts, createCloud } from "@gloaming/modules/cloud-sync";
import { nodeStandIns } from "../../dev/stand-ins/node.js";
import { createPhone } from "../../dev/stand-ins/phone.js";
import { newEmail } from "./accounts.js";

// The real timers, also in a test that mocks them.
const { setTimeout, clearTimeout } = globalThis;
const PATIENCE_MS = 60_000;

/** Resolves once a zustand store's state satisfies `predicate`. */
export function until(store, predicate) {
  return new Promise((resolve, reject) => {
    const never = new Error(`It never came true: ${predicate}`);
    const timer = setTimeout(reject, PATIENCE_MS, never);
    const check = (state) => {
      if (!predicate(state)) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(state);
    };
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });
}

/** Signs in to `account`, or else signs up, and resolves after the first sync. */
export async function signedInPhone(backend, { account, ...options } = {}) {
  const handset = createPhone({ id: randomUUID(), apiUrl: backend.url });
  const platform = { ...nodeStandIns(handset), ...options.platform };
  const { email = newEmail(), password = randomUUID() } = account ?? {};

  async function openCloud() {
    const { accounts } = phone;
    phone.cloud = createCloud({ platform, accounts, clock: options.clock });
    await phone.cloud.start();
  }

  async function enter(method, credentials) {
    await phone.accounts[method](credentials);
    await openCloud();
    await phone.cloud.syncNow();
  }

  const phone = {
    platform,
    account: { email, password },
    accounts: createAccounts(platform),
    set: handset.set,
    state: () => phone.cloud.store.getState(),
    rows: (kind) => [...phone.state().rows[kind].values()],
    until: (predicate) => until(phone.cloud.store, predicate),
    signIn: (credentials = phone.account) => enter("signIn", credentials),
    close: () => phone.cloud.stop(),

    /** Closes the app and opens it again from what it stored. */
    async restart() {
      await phone.cloud.stop();
      phone.accounts = createAccounts(platform);
      await phone.accounts.restore();
      await openCloud();
    },
  };

  await phone.accounts.restore();
  await enter(account ? "signIn" : "signUp", phone.account);
  return phone;
}
