import { createStore } from "zustand/vanilla";
import { sleep, untilAborted } from "../../transport/index.js";
import { ignore } from "../failures.js";
import { playStream } from "./playStream.js";

const RETRY_DELAYS_MS = [500, 1000, 2000];
export const LIVE_RETRIES = RETRY_DELAYS_MS.length;

/** A stream has to last this long to win its retries back, or a flapping one would never end. */
const STEADY_MS = 3000;

const withoutPicture = (phase, retry = 0) => ({
  phase,
  retry,
  page: null,
  picture: null,
});

/**
 * Keeps the connected camera's stream playing. The screen shows `page` in a web
 * view; `phase` is "starting", "live", "late", "reconnecting" or "failed".
 */
export function createLiveView(link) {
  const store = createStore(() => withoutPicture("starting"));
  const { setState } = store;
  let watching = null;
  let pageId = 0;

  async function play(signal, onPicture) {
    await untilAborted(link.needWifi(), signal);
    pageId += 1;
    await playStream(link.camera().stream, {
      signal,
      onPicture,
      onPage: (page) => setState({ page: { ...page, id: pageId } }),
      onLate: () => setState({ phase: "late" }),
    });
  }

  /** Plays until the stream ends, for whatever reason, and says whether it had been steady. */
  async function playToEnd(signal) {
    let firstAt = null;
    let wasSteady = false;
    await play(signal, (picture) => {
      firstAt ??= Date.now();
      wasSteady = Date.now() - firstAt >= STEADY_MS;
      setState({ phase: "live", picture });
    }).catch(ignore);
    return wasSteady;
  }

  async function keepPlaying(signal) {
    for (let retry = 0; !signal.aborted; retry += 1) {
      const wasSteady = await playToEnd(signal);
      if (signal.aborted) return;
      if (wasSteady) retry = 0;
      if (retry === LIVE_RETRIES) return setState(withoutPicture("failed"));

      setState(withoutPicture("reconnecting", retry + 1));
      await sleep(RETRY_DELAYS_MS[retry], signal).catch(ignore);
    }
  }

  function stop() {
    watching?.abort();
    setState(withoutPicture("starting"));
  }

  function start() {
    stop();
    watching = new AbortController();
    keepPlaying(watching.signal);
  }

  return { store, start, stop };
}
