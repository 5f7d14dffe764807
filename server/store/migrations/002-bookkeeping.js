import { DataTypes } from "sequelize";
import { alterTable, childOf, createTables, key, required } from "./schema.js";

const { BIGINT, BOOLEAN, DATE, INTEGER, JSON, TEXT, UUID } = DataTypes;

const userId = key(childOf("users"));

const TABLES = {
  heads: {
    userId,
    seq: required(BIGINT),
    floor: { ...required(BIGINT), defaultValue: 0 },
    nonce: required(TEXT),
  },
  commits: {
    userId,
    seq: key(required(BIGINT)),
    nonce: required(TEXT),
    createdAt: required(DATE),
  },
  feed: {
    id: key(required(UUID)),
    kind: key(required(TEXT)),
    userId,
    seq: required(BIGINT),
    gone: required(BOOLEAN),
  },
  receipts: {
    // No foreign key: checking it for each edit would double the cost of the insert.
    userId: key(required(UUID)),
    id: key(required(UUID)),
    verdict: required(JSON),
    createdAt: required(DATE),
  },
  codes: {
    id: key(required(TEXT)),
    digest: required(TEXT),
    triesLeft: required(INTEGER),
    expiresAt: required(DATE),
  },
  mails: {
    id: key(required(UUID)),
    message: required(JSON),
    createdAt: required(DATE),
    dueAt: required(DATE),
  },
  // The columns that rate-limiter-flexible expects, in its order.
  rate_limits: {
    key: key(required(TEXT)),
    points: required(INTEGER),
    expire: BIGINT,
  },
};

export async function up({ context }) {
  await createTables(context, TABLES, [["feed", ["userId", "seq"]]]);
  // Every request is counted here, and a count is not worth waiting for the disk.
  await alterTable(context, "rate_limits SET UNLOGGED");
}
