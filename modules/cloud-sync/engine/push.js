/**
 * What a push vendor must offer, as `platform.push`. The app works without one.
 *
 * @typedef {object} PushService
 * @property {() => Promise<string | null>} register
 *   This phone's token, or null if the user declines notifications.
 * @property {(handler: (message: {type: "invite" | "sync"}) => void) => () => void} onMessage
 *   Calls the handler for each message, until the returned function is called.
 */

/** Puts the token on the Device record and syncs on each message. Answers with a way to stop. */
export function followPush(push, { store, session, updateDevice, syncNow }) {
  if (!push) return () => {};

  // After signing in, the record arrives only with the first pull.
  function registerOnceKnown({ rows }) {
    if (!rows.device.has(session.deviceId)) return;
    stopWaiting();
    push
      .register()
      .then((pushToken) => updateDevice({ pushToken }))
      // Sync does not depend on push, and the next start registers again.
      .catch(() => {});
  }

  const stopWaiting = store.subscribe(registerOnceKnown);
  const stopListening = push.onMessage(syncNow);
  registerOnceKnown(store.getState());
  return () => {
    stopWaiting();
    stopListening();
  };
}
