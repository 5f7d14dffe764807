/** A PushService whose token is the phone's id, and whose messages come from dev/pushRelay.js. */
export default function createPush(phone) {
  return {
    register: async () => phone.id,
    onMessage: (handler) =>
      phone.store.subscribe(({ notification }, before) => {
        if (notification !== before.notification) handler(notification);
      }),
  };
}
