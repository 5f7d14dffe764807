import { gzipSync } from "fflate";
import { LIMITS, SYNC_FORMAT } from "../../rules/index.js";
import { encodeText, readJson } from "../../transport/index.js";
import { emptyNews, withPage } from "./news.js";
import { parsePage, parseResults } from "./replies.js";

const PAGE_LAYOUT = "columns";
const ROWS_PER_PAGE = 2000;
const ONE_PACKET_BYTES = 1024;
const SHORTEST_TIMEOUT_MS = 15_000;
const LONGEST_TIMEOUT_MS = 120_000;
const SLOWEST_UPLOAD_BYTES_PER_MS = 2;

function pack(json) {
  const text = JSON.stringify(json);
  const headers = { "Content-Type": "application/json" };
  if (text.length < ONE_PACKET_BYTES) return { headers, body: text };
  return {
    headers: { ...headers, "Content-Encoding": "gzip" },
    // Edits are mostly random ids, which more effort would not shrink.
    body: gzipSync(encodeText(text), { level: 1 }),
  };
}

/** The two sync routes. */
export function createFeed(call) {
  let timeoutMs = SHORTEST_TIMEOUT_MS;
  // The pages of a pull that was cut short, so that the next one carries on from them.
  let unfinished = null;

  /** Doubles `timeoutMs` for later calls if the headers arrive but the body times out. */
  async function callWithAdaptiveTimeout(
    method,
    path,
    { extraMs, onHeaders, ...options },
  ) {
    let hasBegun = false;
    function read(response) {
      hasBegun = true;
      onHeaders?.(response.headers);
      return readJson(response);
    }
    try {
      return await call(method, path, {
        ...options,
        read,
        timeoutMs: timeoutMs + extraMs,
      });
    } catch (error) {
      if (hasBegun && error.cause?.code === "timeout") {
        timeoutMs = Math.min(timeoutMs * 2, LONGEST_TIMEOUT_MS);
      }
      throw error;
    }
  }

  /** The headers name the next page's cursor well before this page has arrived. */
  function requestPage(since, signal, waitSeconds = 0) {
    const query = new URLSearchParams({
      layout: PAGE_LAYOUT,
      limit: ROWS_PER_PAGE,
      wait: waitSeconds,
    });
    if (since) query.set("since", since);

    let reply;
    const nextCursor = new Promise((resolve) => {
      reply = callWithAdaptiveTimeout("GET", `/sync?${query}`, {
        signal,
        extraMs: waitSeconds * 1000,
        onHeaders: (headers) => resolve(headers.get("Next-Cursor")),
      });
      reply.catch(() => resolve(null));
    });
    return { reply, nextCursor };
  }

  /**
   * A page can end between a camera and its rows, so only whole news is handed
   * on. The server prepares each page while the one before it downloads.
   */
  async function gather(since, newsSoFar, signal, waitSeconds) {
    let news = newsSoFar;
    let ahead = null;
    while (news.more) {
      const request = ahead ?? requestPage(news.cursor, signal, waitSeconds);
      const nextCursor = await request.nextCursor;
      ahead = nextCursor && requestPage(nextCursor, signal);
      news = withPage(news, parsePage(await request.reply));
      unfinished = { since, news };
    }
    unfinished = null;
    timeoutMs = SHORTEST_TIMEOUT_MS;
    return news;
  }

  return {
    pull({ since, waitForChange, signal }) {
      if (unfinished?.since === since) {
        return gather(since, unfinished.news, signal);
      }
      const waitSeconds = waitForChange ? LIMITS.waitSeconds : 0;
      return gather(since, emptyNews(since), signal, waitSeconds);
    },

    async push({ edits, since, sentAt, signal }) {
      const { headers, body } = pack({
        format: SYNC_FORMAT,
        layout: PAGE_LAYOUT,
        sentAt,
        edits,
        since,
      });
      const reply = await callWithAdaptiveTimeout("POST", "/sync", {
        signal,
        headers,
        body,
        extraMs: body.length / SLOWEST_UPLOAD_BYTES_PER_MS,
      });
      const results = parseResults(reply?.results, edits);
      const news = withPage(emptyNews(since), parsePage(reply.page));
      return { results, news: await gather(since, news, signal) };
    },
  };
}
