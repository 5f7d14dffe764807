import { createStore } from "zustand/vanilla";
import { sleep, untilAborted, withDeadline } from "../../transport/index.js";
import { ignore } from "../failures.js";

const RETRY_DELAYS_MS = [500, 1000, 2000];
export const LIVE_RETRIES = RETRY_DELAYS_MS.length;

const FIRST_FRAME_MS = 5000;
/** After this long without a report the picture stops being called live, */
const LATE_MS = 1250;
/** and after this long the stream counts as dropped. */
const STALLED_MS = 3000;
/** A stream has to last this long to win its retries back, or a flapping one would never end. */
const STEADY_MS = 3000;
const CLOCK_STEP_MS = 2000;

const NO_PICTURE = { page: null, picture: null };
const STARTING = { ...NO_PICTURE, phase: "starting", retry: 0 };

/**
 * Keeps the connected camera's stream playing. The screen shows `page` in a web
 * view; `phase` is "starting", "live", "late", "reconnecting" or "failed".
 */
export function createLiveView(link) {
  const store = createStore(() => STARTING);
  let watching = null;
  let pagesOpened = 0;

  // The heartbeat's offset is rougher, but it notices when someone sets the clock.
  function latencyOf(ageMs, measuredOffsetMs) {
    const { status } = link.store.getState();
    const stepMs = status ? status.clockOffsetMs - measuredOffsetMs : 0;
    const wasSet = Math.abs(stepMs) > CLOCK_STEP_MS;
    return Math.max(0, ageMs + measuredOffsetMs + (wasSet ? stepMs : 0));
  }

  /** Settles when this one connection has ended or stalled. */
  async function play(signal, onPicture) {
    await untilAborted(link.needWifi(), signal);
    const { stream } = link.camera();
    const offsetMs = await stream.measureClockOffset({ signal });
    let lateTimer;

    function show({ ageMs, bitsPerSecond, aspect }) {
      clearTimeout(lateTimer);
      lateTimer = setTimeout(() => store.setState({ phase: "late" }), LATE_MS);
      const latencyMs = latencyOf(ageMs, offsetMs);
      const picture = { latencyMs, bitsPerSecond, aspect };
      store.setState({ phase: "live", picture });
      onPicture();
    }

    const openPage = ({ allow }) =>
      new Promise((end) => {
        function onMessage(text) {
          if (store.getState().page !== page) return;
          const report = stream.readReport(text);
          if (!report) return end();
          allow(STALLED_MS);
          show(report);
        }
        pagesOpened += 1;
        const source = stream.source();
        const page = { id: pagesOpened, source, onMessage, onCrash: end };
        store.setState({ page });
      });

    try {
      await withDeadline(FIRST_FRAME_MS, openPage, { signal });
    } finally {
      clearTimeout(lateTimer);
    }
  }

  /** Plays until the stream ends, for whatever reason, and says for how long it showed pictures. */
  async function timePlay(signal) {
    let firstAt = null;
    let playedMs = 0;
    await play(signal, () => {
      firstAt ??= Date.now();
      playedMs = Date.now() - firstAt;
    }).catch(ignore);
    return playedMs;
  }

  async function keepPlaying(signal) {
    for (let retry = 0; !signal.aborted; retry += 1) {
      if ((await timePlay(signal)) >= STEADY_MS) retry = 0;
      if (signal.aborted) return;
      if (retry === LIVE_RETRIES) {
        return store.setState({ ...NO_PICTURE, phase: "failed" });
      }
      store.setState({
        ...NO_PICTURE,
        phase: "reconnecting",
        retry: retry + 1,
      });
      await sleep(RETRY_DELAYS_MS[retry], signal).catch(ignore);
    }
  }

  function stop() {
    watching?.abort();
    store.setState(STARTING);
  }

  function start() {
    stop();
    watching = new AbortController();
    keepPlaying(watching.signal);
  }

  return { store, start, stop };
}
