/** Lets long polls sleep until their user's feed moves. */
export function createWakeups() {
  const watchesByUser = new Map();

  /** Start watching before reading the feed: a change in between is then not missed. */
  function watch(userId) {
    let ring;
    const arm = () => new Promise((resolve) => (ring = resolve));
    let rung = arm();

    const watches = watchesByUser.get(userId) ?? new Set();
    const self = {
      wake: () => ring(),
      async woken() {
        await rung;
        rung = arm();
      },
      stop() {
        watches.delete(self);
        if (watches.size === 0) watchesByUser.delete(userId);
      },
    };
    watchesByUser.set(userId, watches.add(self));
    return self;
  }

  function wake(userIds) {
    for (const userId of userIds) {
      watchesByUser.get(userId)?.forEach((watching) => watching.wake());
    }
  }

  return { watch, wake, wakeEveryone: () => wake(watchesByUser.keys()) };
}
