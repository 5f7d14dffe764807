import { z } from "zod";
import { convertColumnsToRows, SYNC_FORMAT } from "../../rules/index.js";
import { Failure } from "../../transport/index.js";
import { serverTrouble } from "./api.js";

const haveEqualLengths = (columns) =>
  Object.values(columns).every(({ length }) => length === columns.id.length);

// Only `id` values are validated: validating every value would cost more than the download.
const columnsSchema = z
  .object({ id: z.array(z.string()) })
  .catchall(z.custom(Array.isArray))
  .refine(haveEqualLengths)
  .transform(convertColumnsToRows);
const pageSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  reset: z.string().nullable(),
  changes: z.record(z.string(), columnsSchema),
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
