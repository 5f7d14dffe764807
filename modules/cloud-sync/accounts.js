import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { emailSchema } from "../rules/index.js";
import { describeStorageFailure } from "./local/failure.js";
import { createSessions } from "./local/sessions.js";
import { createApi } from "./remote/api.js";

const SIGN_OUT_TIMEOUT_MS = 3_000;

const signedIn = (session) => ({
  phase: "signedIn",
  session,
  expiredEmail: null,
});
const signedOut = (expiredEmail = null) => ({
  phase: "signedOut",
  session: null,
  expiredEmail,
});

/** Who is signed in on this phone. */
export function createAccounts(platform) {
  const store = createStore(() => ({ ...signedOut(), phase: "loading" }));
  const sessions = createSessions(platform);
  const call = createApi(platform);
  const inTurn = pLimit(1);
  const endListeners = new Set();

  const currentSession = () => store.getState().session;
  const announceEnd = () =>
    Promise.all([...endListeners].map((listener) => listener()));

  async function restore() {
    if (currentSession()) return;
    try {
      const stored = await sessions.read();
      store.setState(
        stored?.token ? signedIn(stored) : signedOut(stored?.email),
      );
    } catch {
      // A locked keychain is no sign-out.
      store.setState({ phase: "unreadable" });
    }
  }

  async function enter(path, form) {
    const { os, name, appVersion } = platform.device;
    const email = emailSchema.safeParse(form.email).data;
    const id = await sessions.earlierDeviceId(email);
    const device = { id, platform: os, name, appVersion };
    const session = await call("POST", path, { json: { ...form, device } });
    await announceEnd();
    await sessions.save(session);
    store.setState(signedIn(session));
  }

  const enterBy = (path) => (form) =>
    inTurn(enter, path, form).catch(describeStorageFailure);

  async function expire(session) {
    if (currentSession() !== session) return;
    await announceEnd();
    store.setState(signedOut(session.email));
    // If this is not stored, the next start meets the same 401.
    await sessions.save({ ...session, token: null }).catch(() => {});
  }

  async function eraseLocalData(session) {
    if (currentSession() !== session) return;
    await announceEnd();
    try {
      await sessions.erase(session);
    } finally {
      store.setState(signedOut());
    }
  }

  async function signOut() {
    const session = currentSession();
    if (!session) return;
    await announceEnd();
    // Offline the server is not told, and the token is erased all the same.
    await createApi(platform, session)("POST", "/auth/signout", {
      timeoutMs: SIGN_OUT_TIMEOUT_MS,
    }).catch(() => {});
    await eraseLocalData(session);
  }

  return {
    store,
    restore: () => inTurn(restore),
    signUp: enterBy("/auth/signup"),
    signIn: enterBy("/auth/signin"),
    verifyCode: enterBy("/auth/code/verify"),
    requestCode: ({ email }) =>
      call("POST", "/auth/code/request", { json: { email } }),
    signOut: () => inTurn(signOut).catch(describeStorageFailure),

    /** After a 401: the account's data stays, for when the same user is back. */
    expire: (session) => inTurn(expire, session),
    /** Erases the stored rows, queue and secrets of `session`, unless another session has replaced it. */
    eraseLocalData: (session) => inTurn(eraseLocalData, session),
    /** The listener is awaited, so that nothing is written after the data is erased. */
    onSessionEnd(listener) {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },
  };
}
