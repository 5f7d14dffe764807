import { LIMITS, SYNC_FORMAT, timeSchema } from "@gloaming/modules/rules";
import { Router } from "express";
import { z } from "zod";
import { SECOND } from "../durations.js";
import { ApiError } from "../http/errors.js";
import { jsonBody, parse } from "../http/input.js";
import { pull } from "./pull.js";
import { push } from "./push.js";

const pullQuery = z.object({
  since: z.string().optional(),
  wait: z.coerce.number().min(0).max(LIMITS.waitSeconds).default(0),
  limit: z.coerce.number().int().min(1).max(LIMITS.rowsPerPage).optional(),
});

const anyFormat = z.object({ format: z.int() });

const pushBody = z.object({
  sentAt: timeSchema,
  since: z.string().nullish(),
  edits: z
    .array(z.unknown())
    .max(
      LIMITS.editsPerPush,
      `Send at most ${LIMITS.editsPerPush} edits at a time.`,
    ),
});

export function syncRoutes(services) {
  const { store, stopping } = services;

  /** Holds no database connection while it waits. */
  async function answerPull({ session, query }, response) {
    const { wait, ...range } = parse(pullQuery, query);
    const watch = store.wakeups.watch(session.userId);
    let isWaiting = wait > 0;
    function stopWaiting() {
      isWaiting = false;
      watch.wake();
    }
    const timer = setTimeout(stopWaiting, wait * SECOND);
    response.once("close", stopWaiting);

    try {
      let page = await pull(services, session, range);
      const mayWait = () => isWaiting && !stopping.aborted;
      while (page.cursor === range.since && mayWait()) {
        await watch.woken();
        if (mayWait()) page = await pull(services, session, range);
      }
      if (stopping.aborted) response.set("Connection", "close");
      response.json(page);
    } finally {
      clearTimeout(timer);
      watch.stop();
    }
  }

  async function answerPush({ session, body }, response) {
    if (parse(anyFormat, body).format !== SYNC_FORMAT)
      throw new ApiError("updateNeeded");
    const { since, ...batch } = parse(pushBody, body);
    const results = await push(services, session, batch);
    if (since === undefined) return response.json({ results });
    response.json({ results, page: await pull(services, session, { since }) });
  }

  return Router().get("/sync", answerPull).post(
    "/sync",

    jsonBody(LIMITS.pushBytes),
    answerPush,
  );
}
