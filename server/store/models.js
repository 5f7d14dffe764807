// Column types only. Constraints and indexes are the migrations' business.
import { DataTypes } from "sequelize";

const { BIGINT, BLOB, BOOLEAN, DATE, DOUBLE, INTEGER, JSON, TEXT, UUID } =
  DataTypes;

const versioned = { createdAt: DATE, version: INTEGER, fieldVersions: JSON };

/** The kinds of row that a write can change, parents first. */
const COLUMNS = {
  user: {
    email: TEXT,
    displayName: TEXT,
    emailProven: BOOLEAN,
    hasPassword: BOOLEAN,
    passwordHash: TEXT,
    ...versioned,
  },
  device: {
    userId: UUID,
    platform: TEXT,
    name: TEXT,
    appVersion: TEXT,
    pushToken: TEXT,
    tokenHash: TEXT,
    codeEnteredAt: DATE,
    lastSyncAt: DATE,
    createdAt: DATE,
  },
  site: { ownerId: UUID, name: TEXT, deletedAt: DATE, ...versioned },
  camera: {
    serial: TEXT,
    ownerId: UUID,
    siteId: UUID,
    name: TEXT,
    model: TEXT,
    firmware: TEXT,
    wifiMode: TEXT,
    wifiSsid: TEXT,
    address: TEXT,
    lastSeenAt: DATE,
    lastStatus: JSON,
    claimNumber: INTEGER,
    sealedSecret: TEXT,
    revoked: JSON,
    revocationList: TEXT,
    revocationCount: INTEGER,
    revocationsDelivered: INTEGER,
    mergedInto: UUID,
    deletedAt: DATE,
    ...versioned,
  },
  settings: {
    resolution: TEXT,
    photoMp: INTEGER,
    videoSeconds: INTEGER,
    sensitivity: TEXT,
    pirDelaySeconds: INTEGER,
    nightMode: TEXT,
    schedule: JSON,
    version: INTEGER,
    claimNumber: INTEGER,
    updatedAt: DATE,
  },
  placement: {
    cameraId: UUID,
    lat: DOUBLE,
    lng: DOUBLE,
    accuracyM: DOUBLE,
    threeWords: TEXT,
    notes: TEXT,
    photoUrl: TEXT,
    placedAt: DATE,
    removedAt: DATE,
    byUserId: UUID,
  },
  photo: { bytes: BLOB },
  membership: {
    cameraId: UUID,
    userId: UUID,
    role: TEXT,
    email: TEXT,
    displayName: TEXT,
    createdAt: DATE,
  },
  invite: {
    cameraId: UUID,
    cameraName: TEXT,
    email: TEXT,
    role: TEXT,
    status: TEXT,
    invitedBy: TEXT,
    createdAt: DATE,
    expiresAt: DATE,
  },
  receipt: { userId: UUID, verdict: JSON, createdAt: DATE },
  code: {
    id: { type: TEXT, primaryKey: true },
    digest: TEXT,
    triesLeft: INTEGER,
    expiresAt: DATE,
  },
  deletedSession: { id: { type: TEXT, primaryKey: true }, createdAt: DATE },
  mail: { message: JSON, createdAt: DATE, dueAt: DATE },
};

// Sequelize's default name would be camel case, and raw SQL does not quote table names.
const TABLE_NAMES = { deletedSession: "deleted_sessions" };

export const STORED_KINDS = Object.keys(COLUMNS);

export function defineModels(sequelize) {
  for (const [kind, columns] of Object.entries(COLUMNS)) {
    sequelize.define(
      kind,
      { id: { type: UUID, primaryKey: true }, ...columns },
      { tableName: TABLE_NAMES[kind] },
    );
  }
  sequelize.define(
    "rateLimit",
    { key: { type: TEXT, primaryKey: true }, expire: BIGINT },
    { tableName: "rate_limits" },
  );
}
