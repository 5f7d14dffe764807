/** A camera's timers, which all end when it loses power. */
export function createTimers() {
  const pending = new Set();

  /** Runs the task after a delay, and returns a function that cancels it. */
  function after(ms, task) {
    const cancel = () => {
      clearTimeout(timer);
      pending.delete(cancel);
    };
    const timer = setTimeout(() => {
      cancel();
      task();
    }, ms);
    pending.add(cancel);
    return cancel;
  }

  /** No delay takes no timer, so a quick camera answers under a frozen clock. */
  async function wait(ms) {
    if (ms > 0) await new Promise((resolve) => after(ms, resolve));
  }

  return {
    after,
    wait,
    cancelAll: () => pending.forEach((cancel) => cancel()),
  };
}
