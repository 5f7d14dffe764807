import { setTimeout as sleep } from "node:timers/promises";
import { gunzipSync } from "node:zlib";

const LONGEST_DELAY_MS = 120;
const PAGE_SIZES = [5, 2000, 2000];
const ODDS = { none: 70, loseRequest: 6, loseReply: 8, delay: 8, repeat: 8 };

const lose = () => Promise.reject(new Error("fetch failed"));

const editsIn = ({ headers, body }) =>
  JSON.parse(headers["Content-Encoding"] ? gunzipSync(body) : body).edits;

/**
 * A phone's fetch over a bad network, to whichever server it happens to reach.
 * The journal hears every reply, also those that the phone never does.
 */
export function createNetwork({ cluster, chance, journal, userId }) {
  const inFlight = new Set();
  const rowsPerPage = chance.pickone(PAGE_SIZES);
  let isHealthy = true;

  async function reachServer(url, { signal, ...options }) {
    const isPush = options.method === "POST" && url.endsWith("/sync");
    const server = isHealthy
      ? cluster.backend.url
      : chance.pickone(cluster.urls());
    const address = url
      .replace(cluster.backend.url, server)
      .replace(/limit=\d+/, `limit=${rowsPerPage}`);
    const response = await fetch(address, {
      ...options,
      // A write goes on to its end, whether or not the phone is still listening.
      signal: options.method === "GET" ? signal : undefined,
    });
    const text = await response.text();
    if (response.ok && url.includes("/sync")) {
      const reply = JSON.parse(text);
      journal.recordPage(userId, reply.page ?? reply);
      if (isPush) {
        journal.noteResults(userId, editsIn(options), reply.results);
      }
    }
    return new Response(text || null, response);
  }

  function track(request) {
    const settled = request
      .catch(() => {})
      .then(() => inFlight.delete(settled));
    inFlight.add(settled);
    return request;
  }

  const dawdle = () => sleep(chance.integer({ min: 0, max: LONGEST_DELAY_MS }));

  const FAULTS = {
    none: (send) => send(),
    loseRequest: lose,
    loseReply: (send) => send().then(lose),
    delay: (send) => dawdle().then(send).finally(dawdle),
    repeat: (send, isWrite) => {
      if (isWrite) track(dawdle().then(send));
      return send();
    },
  };

  return {
    fetch(url, options) {
      const isWrite = options.method !== "GET";
      const fault = isHealthy
        ? "none"
        : chance.weighted(Object.keys(ODDS), Object.values(ODDS));
      if (fault !== "none") journal.count("networkFaults");
      const request = FAULTS[fault](() => reachServer(url, options), isWrite);
      return isWrite ? track(request) : request;
    },

    turnBad() {
      isHealthy = false;
    },

    /** Resolves once the last stray write has landed. */
    async heal() {
      isHealthy = true;
      await Promise.all(inFlight);
    },
  };
}
