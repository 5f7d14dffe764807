/** Runs background work now and at intervals, one run at a time. A failure waits for the next. */
export function startChore({ name, everyMs, log }, work) {
  const stopping = new AbortController();
  let latest = Promise.resolve();
  let isQueued = false;

  async function attempt() {
    isQueued = false;
    try {
      if (!stopping.signal.aborted) await work(stopping.signal);
    } catch (error) {
      log.warn({ error }, `${name} failed and will be tried again`);
    }
  }

  function run() {
    if (isQueued) return;
    isQueued = true;
    latest = latest.then(attempt);
  }

  const timer = setInterval(run, everyMs);
  run();

  return {
    run,
    stop() {
      clearInterval(timer);
      stopping.abort();
      return latest;
    },
  };
}
