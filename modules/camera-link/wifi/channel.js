import { request, requestJson } from "../../transport/index.js";
import { failure, isLinkFault } from "../failures.js";
import { deferred } from "../promises.js";
import { createScheduler } from "./scheduler.js";

// Every hotspot has the same address, so a cached answer could be another camera's.
export const UNCACHED = {
  "Cache-Control": "no-cache, no-store",
  "Accept-Encoding": "identity",
};

/** HTTP to a camera whose serial has been checked, within its connection limit. */
export function createWifiChannel({ fetch, origin, maxConnections, onFault }) {
  const scheduler = createScheduler(maxConnections);
  const underWay = new Set();
  let isOpen = true;
  const closed = deferred();

  function urlFor(url) {
    const { pathname, search } = new URL(url, origin);
    return origin + pathname + search;
  }

  const headersFor = (pass) => ({
    ...UNCACHED,
    ...(pass && { Authorization: `Bearer ${pass}` }),
  });

  /** Runs `work(signal)` in its turn, and ends it at once if the channel closes. */
  async function schedule(priority, work, signal, patienceMs) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    if (signal?.aborted || !isOpen) abort();
    signal?.addEventListener("abort", abort);
    underWay.add(abort);

    try {
      const start = () => work(controller.signal);
      return await scheduler.schedule(
        priority,
        start,
        controller.signal,
        patienceMs,
      );
    } catch (error) {
      if (!isOpen && !signal?.aborted) throw failure("linkLost");
      if (isLinkFault(error)) onFault();
      throw error;
    } finally {
      signal?.removeEventListener("abort", abort);
      underWay.delete(abort);
    }
  }

  function send({ path, body, pass }, options) {
    const { priority = "command", timeoutMs, patienceMs } = options;
    const exchange = (signal) =>
      requestJson(fetch, origin + path, {
        method: path === "/osc/info" ? "GET" : "POST",
        headers: headersFor(pass),
        json: body,
        timeoutMs,
        signal,
      });
    return schedule(priority, exchange, options.signal, patienceMs);
  }

  function get(url, options, consume) {
    const { priority = "screen", timeoutMs } = options;
    const headers = { ...headersFor(options.pass), ...options.headers };
    const transfer = (signal) =>
      request(fetch, urlFor(url), { headers, timeoutMs, signal }, consume);
    return schedule(priority, transfer, options.signal);
  }

  function close() {
    isOpen = false;
    closed.resolve();
    underWay.forEach((abort) => abort());
  }

  return {
    origin,
    maxConnections,
    hasFreeSlot: scheduler.hasFreeSlot,
    urlFor,
    headersFor,
    schedule,
    send,
    get,
    close,
    closed: closed.promise,
  };
}
