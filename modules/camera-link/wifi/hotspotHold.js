import { ignore } from "../failures.js";
import { tryFor } from "../promises.js";

const KEEP_ALIVES_PER_LIMIT = 3;
const SLEEP_LIMIT_MS = 2000;

/** Keeps a hotspot open, and returns the way to let it sleep: it drains the battery. */
export function holdHotspot(control, { keepAliveSeconds }) {
  const released = new AbortController();
  const timer = setInterval(
    () => control.keepWifiAwake({ signal: released.signal }).catch(ignore),
    (keepAliveSeconds * 1000) / KEEP_ALIVES_PER_LIMIT,
  );

  return async function release(lastControl) {
    clearInterval(timer);
    released.abort();
    await tryFor(SLEEP_LIMIT_MS, ({ signal }) =>
      lastControl?.sleepWifi({ signal }),
    );
  };
}
