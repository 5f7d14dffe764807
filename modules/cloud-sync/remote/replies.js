import { z } from "zod";
import { SYNC_FORMAT } from "../../rules/index.js";
import { Failure } from "../../transport/index.js";
import { serverTrouble } from "./api.js";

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

export function parsePage(reply) {
  if (reply?.format > SYNC_FORMAT) {
    throw new Failure("updateNeeded", "Update Gloaming to keep syncing.");
  }
  return parseReply(pageSchema, reply);
}

export const parseResults = (results, edits) =>
  parseReply(z.array(resultSchema).length(edits.length), results);
