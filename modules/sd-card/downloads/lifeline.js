import { ignore } from "../../camera-link/index.js";
import { backoffDelay, sleep } from "../../transport/index.js";

// WiFi is what drains a camera, so it is not woken again and again for nothing.
const MAX_FRUITLESS_RECONNECTS = 5;

/** Holds the link while files are being saved, and brings back WiFi that drops by itself. */
export function createLifeline(link) {
  let releaseLink = null;
  let reconnecting = null;
  let fruitless = 0;

  function isLost(cameraId) {
    const state = link.store.getState();
    return state.cameraId === cameraId && state.wifi === "off";
  }

  async function reconnect(cameraId, signal) {
    while (fruitless < MAX_FRUITLESS_RECONNECTS) {
      await sleep(backoffDelay(fruitless), signal);
      if (!isLost(cameraId)) return;
      fruitless += 1;
      try {
        return await link.needWifi();
      } catch (error) {
        if (error.code === "aborted") return;
      }
    }
  }

  function reconnectIfDropped() {
    const { cameraId, wifiError } = link.store.getState();
    if (!wifiError) return;
    reconnecting = new AbortController();
    const release = link.hold(cameraId);
    reconnecting.signal.addEventListener("abort", release);
    reconnect(cameraId, reconnecting.signal).catch(ignore).then(release);
  }

  /** `isWanted`: some batch would be saving if it had WiFi. */
  function update({ isSaving, isWanted }) {
    if (isSaving) {
      releaseLink ??= link.hold();
    } else if (releaseLink) {
      if (isWanted) reconnectIfDropped();
      releaseLink();
      releaseLink = null;
    }
    if (isSaving || !isWanted) reconnecting?.abort();
  }

  return {
    update,
    noteProgress() {
      fruitless = 0;
    },
  };
}
