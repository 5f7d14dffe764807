import { LIMITS, SYNC_FORMAT, timeSchema } from "@gloaming/modules/rules";
import { Router } from "express";
import { z } from "zod";
import { now } from "../durations.js";
import { ApiError } from "../http/errors.js";
import { jsonBody, parse } from "../http/input.js";
import { longPoll } from "./longPoll.js";
import { pullPage } from "./pull.js";
import { pushEdits } from "./push.js";
import { omitUnchangedColumns } from "./unchangedColumns.js";

const atMost = (ceiling) => (value) => Math.min(value, ceiling);

const layoutSchema = z.enum(["rows", "columns"]).default("rows");

const pullQuery = z.object({
  layout: layoutSchema,
  since: z.string().optional(),
  wait: z.coerce
    .number()
    .min(0)
    .overwrite(atMost(LIMITS.waitSeconds))
    .default(0),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .overwrite(atMost(LIMITS.rowsPerPage))
    .optional(),
});

// Not SYNC_FORMAT: a client that names no format must never be taken for a later one.
const anyFormat = z.object({ format: z.int().default(1) });

const pushBody = z.object({
  sentAt: timeSchema.default(now),
  since: z.string().nullish(),
  layout: layoutSchema,
  edits: z
    .array(z.unknown())
    .max(
      LIMITS.editsPerPush,
      `Send at most ${LIMITS.editsPerPush} edits at a time.`,
    ),
});

export function syncRoutes(services) {
  async function handlePull({ session, query }, response) {
    const options = parse(pullQuery, query);
    const page = await longPoll(services, session, options, response);
    if (services.stopping.aborted) response.set("Connection", "close");
    if (page.more) response.set("Next-Cursor", page.cursor);
    response.json(page);
  }

  async function handlePush({ session, body }, response) {
    const { format } = parse(anyFormat, body);
    if (format !== SYNC_FORMAT) throw new ApiError("updateNeeded");

    const { since, layout, ...batch } = parse(pushBody, body);
    const { results, previousCameras } = await pushEdits(
      services,
      session,
      batch,
    );
    if (since === undefined) return response.json({ results });

    let page = await pullPage(services, session, { since, layout });
    if (layout === "columns") {
      page = omitUnchangedColumns(page, since, previousCameras);
    }
    response.json({ results, page });
  }

  return Router()
    .get("/sync", handlePull)
    .post("/sync", jsonBody(LIMITS.pushBytes), handlePush);
}
