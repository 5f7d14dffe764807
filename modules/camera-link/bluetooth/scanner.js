import { sleep, untilAborted } from "../../transport/index.js";
import { ignore } from "../failures.js";
import { readAdvertisement } from "./advertisement.js";
import { SERVICE_UUID } from "./gatt.js";

const SCAN_MS = 15_000;

const LOW_LATENCY = 2;
const SCAN_OPTIONS = { scanMode: LOW_LATENCY, allowDuplicates: true };

// Android silently finds nothing from the sixth start in 30 s, whichever manager asks.
const STARTS_PER_WINDOW = 5;
const WINDOW_MS = 30_500;

export function createScanner(os) {
  let recentStarts = [];

  async function waitForTurn(signal) {
    if (os === "android" && recentStarts.length === STARTS_PER_WINDOW) {
      const waitMs = recentStarts[0] + WINDOW_MS - Date.now();
      if (waitMs > 0) await sleep(Math.min(waitMs, WINDOW_MS), signal);
    }
    recentStarts = [...recentStarts, Date.now()].slice(-STARTS_PER_WINDOW);
  }

  /** Reports each sighting until the time is up or a callback uses the `stop` it is given. */
  return async function scan(manager, { signal, onStart, onSighting }) {
    await waitForTurn(signal);

    let timer;
    const finished = new Promise((stop, fail) => {
      function onResult(error, device) {
        if (error) return fail(error);
        const sighting = readAdvertisement(device);
        if (sighting && !signal.aborted) onSighting(sighting, stop);
      }

      timer = setTimeout(stop, SCAN_MS);
      onStart?.(stop);
      manager
        .startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, onResult)
        .catch(fail);
    });

    try {
      await untilAborted(finished, signal);
    } finally {
      clearTimeout(timer);
      manager.stopDeviceScan().catch(ignore);
    }
  };
}
