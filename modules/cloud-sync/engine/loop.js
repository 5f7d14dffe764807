import { backoffDelay, sleep, untilAborted } from "../../transport/index.js";
import { asFailure } from "../local/failure.js";

const LONGEST_RETRY_AFTER_MS = 15 * 60_000;

const answer = (resolve) => resolve();
const forever = () => new Promise(() => {});

function statusAfter({ code, message }) {
  if (code === "offline") return { phase: "offline" };
  return { phase: "failing", problem: message };
}

/**
 * Keeps the phone in step, doing one thing at a time: catching up, waiting on
 * the server for news, or resting after a failure.
 */
export function createLoop({ exchange, setStatus }) {
  let running = null;
  let isStopped = true;
  let isPaused = false;
  let isForeground = true;
  let isBehind = true;
  let failures = 0;
  let restMs = 0;
  const callers = [];
  let current = null;

  function begin({ isIdle }) {
    current = { isIdle, controller: new AbortController() };
    return current.controller.signal;
  }

  function wake() {
    if (current?.isIdle) current.controller.abort();
  }

  const untilWoken = () => untilAborted(forever(), begin({ isIdle: true }));
  const hasWork = () => isBehind || exchange.hasEdits();

  async function act() {
    if (isPaused) {
      setStatus({ phase: "paused" });
      await untilWoken();
    } else if (restMs > 0) {
      const resting = sleep(restMs, begin({ isIdle: true }));
      restMs = 0;
      await resting;
    } else if (isForeground || hasWork()) {
      await sync();
    } else {
      await untilWoken();
    }
  }

  async function sync() {
    if (hasWork()) {
      isBehind = false;
      await exchange.catchUp(begin({ isIdle: false }));
    } else {
      await exchange.waitForNews(begin({ isIdle: true }));
      // Not sooner, or a network that breaks only long requests would be hammered.
      failures = 0;
    }
    setStatus({ phase: exchange.hasEdits() ? "syncing" : "synced" });
  }

  function noteFailure(failure) {
    const { retryAfterMs = 0 } = failure;
    isBehind = true;
    restMs = Math.max(
      backoffDelay(failures++),
      Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS),
    );
    setStatus(statusAfter(failure));
  }

  async function run() {
    while (!isStopped) {
      if (callers.length > 0) restMs = 0;
      const served = callers.splice(0);
      try {
        await act();
      } catch (error) {
        if (error.code !== "aborted") noteFailure(asFailure(error));
        // An attempt that was only restarted is no answer.
        else if (!isStopped && !isPaused) callers.push(...served.splice(0));
      }
      served.forEach(answer);
    }
  }

  function startAfresh() {
    isBehind = true;
    failures = 0;
    restMs = 0;
  }

  function interrupt() {
    startAfresh();
    current?.controller.abort();
    if (isStopped || isPaused) callers.splice(0).forEach(answer);
  }

  return {
    /** Sends what was just queued. */
    wake,
    /** Gives up on whatever is under way, and tries again at once. */
    interrupt,

    /** Resolves after an attempt that began after this call, however that went. */
    syncNow() {
      if (isStopped || isPaused) return Promise.resolve();
      startAfresh();
      wake();
      return new Promise((resolve) => callers.push(resolve));
    },

    setPaused(paused) {
      if (paused === isPaused) return;
      isPaused = paused;
      interrupt();
      if (!paused) setStatus({ phase: "syncing" });
    },

    /** In the background the queue is still sent, but no request is held open to drain the battery. */
    setForeground(foreground) {
      if (foreground === isForeground) return;
      isForeground = foreground;
      // A suspended app's requests die unnoticed.
      if (foreground) interrupt();
      else wake();
    },

    start() {
      isStopped = false;
      running = run();
    },

    async stop() {
      isStopped = true;
      interrupt();
      await running;
    },
  };
}
