import { DataTypes } from "sequelize";
import {
  alterTable,
  childOf,
  createTables,
  key,
  link,
  oneOf,
  required,
} from "./schema.js";

const { BLOB, BOOLEAN, DATE, DOUBLE, INTEGER, JSON, TEXT, UUID } = DataTypes;

const id = key(required(UUID));
const versioned = {
  createdAt: required(DATE),
  version: required(INTEGER),
  fieldVersions: required(JSON),
};

const TABLES = {
  users: {
    id,
    email: { ...required(TEXT), unique: true },
    displayName: TEXT,
    emailProven: required(BOOLEAN),
    hasPassword: required(BOOLEAN),
    passwordHash: TEXT,
    ...versioned,
  },
  devices: {
    id,
    userId: childOf("users"),
    platform: oneOf("ios", "android"),
    name: TEXT,
    appVersion: TEXT,
    pushToken: TEXT,
    tokenHash: { type: TEXT, unique: true },
    codeEnteredAt: DATE,
    lastSyncAt: required(DATE),
    createdAt: required(DATE),
  },
  sites: {
    id,
    ownerId: childOf("users"),
    name: required(TEXT),
    deletedAt: DATE,
    ...versioned,
  },
  cameras: {
    id,
    serial: required(TEXT),
    ownerId: childOf("users"),
    siteId: link("sites", "NO ACTION"),
    name: required(TEXT),
    model: required(TEXT),
    firmware: required(TEXT),
    wifiMode: oneOf("hotspot", "network"),
    wifiSsid: TEXT,
    address: TEXT,
    lastSeenAt: DATE,
    lastStatus: JSON,
    claimNumber: required(INTEGER),
    sealedSecret: TEXT,
    revoked: required(JSON),
    revocationList: TEXT,
    revocationCount: required(INTEGER),
    revocationsDelivered: required(INTEGER),
    mergedInto: UUID,
    deletedAt: DATE,
    ...versioned,
  },
  settings: {
    id: key(childOf("cameras")),
    resolution: required(TEXT),
    photoMp: required(INTEGER),
    videoSeconds: required(INTEGER),
    sensitivity: required(TEXT),
    pirDelaySeconds: required(INTEGER),
    nightMode: required(TEXT),
    schedule: required(JSON),
    version: required(INTEGER),
    claimNumber: required(INTEGER),
    updatedAt: required(DATE),
  },
  placements: {
    id,
    cameraId: childOf("cameras"),
    lat: required(DOUBLE),
    lng: required(DOUBLE),
    accuracyM: DOUBLE,
    threeWords: TEXT,
    notes: required(TEXT),
    photoUrl: TEXT,
    placedAt: required(DATE),
    removedAt: DATE,
    byUserId: link("users", "SET NULL"),
  },
  photos: { id: key(childOf("placements")), bytes: required(BLOB) },
  memberships: {
    id,
    cameraId: childOf("cameras"),
    userId: childOf("users"),
    role: oneOf("owner", "operator", "viewer"),
    email: required(TEXT),
    displayName: TEXT,
    createdAt: required(DATE),
  },
  invites: {
    id,
    cameraId: childOf("cameras"),
    cameraName: required(TEXT),
    email: required(TEXT),
    role: oneOf("operator", "viewer"),
    status: oneOf("pending", "accepted", "declined", "revoked", "expired"),
    invitedBy: required(TEXT),
    createdAt: required(DATE),
    expiresAt: required(DATE),
  },
};

const INDEXES = [
  ["devices", ["userId"]],
  ["sites", ["ownerId"]],
  ["cameras", ["ownerId"]],
  ["cameras", ["siteId"]],
  ["cameras", ["serial"]],
  [
    "cameras",
    ["serial"],
    { name: "one_camera_per_serial", unique: true, where: { deletedAt: null } },
  ],
  ["placements", ["cameraId"]],
  ["placements", ["byUserId"]],
  [
    "placements",
    ["cameraId"],
    { name: "one_open_placement", unique: true, where: { removedAt: null } },
  ],
  ["memberships", ["cameraId", "userId"], { unique: true }],
  ["memberships", ["userId"]],
  ["invites", ["cameraId", "email"], { unique: true }],
  ["invites", ["email"]],
];

export async function up({ context }) {
  await createTables(context, TABLES, INDEXES);
  // With room on its page, a camera's row is updated without touching any index.
  await alterTable(context, "cameras SET (fillfactor = 45)");
}
