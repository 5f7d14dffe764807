import { gzipSync } from "fflate";
import { z } from "zod";
import { LIMITS, RECORD_KINDS, SYNC_FORMAT } from "../../rules/index.js";
import { encodeText, Failure } from "../../transport/index.js";
import { serverTrouble } from "./api.js";

const SHORTEST_TIMEOUT_MS = 15_000;
const LONGEST_TIMEOUT_MS = 240_000;

// Checking every field of 10,000 rows would cost more than fetching them.
const rowSchema = z.custom((row) => typeof row?.id === "string");
const pageSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  reset: z.string().nullable(),
  changes: z.record(z.string(), z.array(rowSchema)),
  tombstones: z.record(z.string(), z.array(z.string())),
});
const resultSchema = z.discriminatedUnion("outcome", [
  z.object({ outcome: z.literal("accepted") }),
  z.object({
    outcome: z.literal("rejected"),
    code: z.string(),
    message: z.string(),
  }),
]);

function parseReply(schema, reply) {
  const { data, error } = schema.safeParse(reply);
  if (error) throw serverTrouble({ cause: error });
  return data;
}

function parsePage(reply) {
  if (reply?.format > SYNC_FORMAT) {
    throw new Failure("updateNeeded", "Update Gloaming to keep syncing.");
  }
  return parseReply(pageSchema, reply);
}

/**
 * What the server has to tell: `changes` is `{kind: Map(id → row, or null if
 * gone)}`. When `isEverything`, a row that is not mentioned has gone too.
 */
const emptyNews = ({ isEverything, wasRestored = false }) => ({
  isEverything,
  wasRestored,
  changes: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()])),
});

function withPage(earlier, page) {
  const wasRestored = earlier.wasRestored || page.reset === "restored";
  const news = page.reset
    ? emptyNews({ isEverything: true, wasRestored })
    : earlier;
  for (const kind of RECORD_KINDS) {
    const changes = news.changes[kind];
    page.tombstones[kind]?.forEach((id) => changes.set(id, null));
    page.changes[kind]?.forEach((row) => changes.set(row.id, row));
  }
  return { ...news, cursor: page.cursor };
}

/** The two sync routes. */
export function createFeed(call) {
  let timeoutMs = SHORTEST_TIMEOUT_MS;

  /** A link too slow for the deadline gets a longer one each time, until it is enough. */
  async function callPatiently(method, path, { waitMs = 0, ...options }) {
    try {
      return await call(method, path, {
        ...options,
        timeoutMs: timeoutMs + waitMs,
      });
    } catch (error) {
      if (error.cause?.code === "timeout") {
        timeoutMs = Math.min(timeoutMs * 2, LONGEST_TIMEOUT_MS);
      }
      throw error;
    }
  }

  function getPage(since, signal, waitSeconds = 0) {
    const query = new URLSearchParams({ wait: waitSeconds });
    if (since) query.set("since", since);
    return callPatiently("GET", `/sync?${query}`, {
      signal,
      waitMs: waitSeconds * 1000,
    });
  }

  /** A page can end between a camera and its rows, so only whole news is handed on. */
  async function gather(since, firstReply, signal) {
    let page = parsePage(firstReply);
    let news = withPage(emptyNews({ isEverything: !since }), page);
    while (page.more) {
      page = parsePage(await getPage(page.cursor, signal));
      news = withPage(news, page);
    }
    timeoutMs = SHORTEST_TIMEOUT_MS;
    return news;
  }

  return {
    async pull({ since, waitForChange, signal }) {
      const waitSeconds = waitForChange ? LIMITS.waitSeconds : 0;
      return gather(since, await getPage(since, signal, waitSeconds), signal);
    },

    async push({ edits, since, sentAt, signal }) {
      const json = { format: SYNC_FORMAT, sentAt, edits, since };
      const reply = await callPatiently("POST", "/sync", {
        signal,
        headers: {
          "Content-Type": "application/json",
          "Content-Encoding": "gzip",
        },
        body: gzipSync(encodeText(JSON.stringify(json)), { mtime: 0 }),
      });
      const onePerEdit = z.array(resultSchema).length(edits.length);
      return {
        results: parseReply(onePerEdit, reply?.results),
        news: await gather(since, reply.page, signal),
      };
    },
  };
}
