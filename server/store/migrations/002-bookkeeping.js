import { DataTypes } from "sequelize";
import { childOf, creating, key, required } from "./schema.js";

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
    userId,
    kind: key(required(TEXT)),
    id: key(required(UUID)),
    seq: required(BIGINT),
    gone: required(BOOLEAN),
  },
  receipts: {
    userId,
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

export const up = creating(TABLES, [["feed", ["userId", "seq"]]]);
