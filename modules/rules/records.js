export const SYNC_FORMAT = 1;

/** What a phone is sent of each kind. Any other field stays on the server. */
export const RECORD_FIELDS = {
  user: [
    "id",
    "email",
    "displayName",
    "emailProven",
    "hasPassword",
    "createdAt",
    "version",
  ],
  device: [
    "id",
    "userId",
    "platform",
    "name",
    "appVersion",
    "pushToken",
    "lastSyncAt",
    "createdAt",
  ],
  site: ["id", "ownerId", "name", "createdAt", "version"],
  camera: [
    "id",
    "serial",
    "ownerId",
    "siteId",
    "name",
    "model",
    "firmware",
    "wifiMode",
    "wifiSsid",
    "address",
    "lastSeenAt",
    "lastStatus",
    "claimNumber",
    "revocationList",
    "revocationCount",
    "revocationsDelivered",
    "createdAt",
    "version",
  ],
  settings: [
    "id",
    "resolution",
    "photoMp",
    "videoSeconds",
    "sensitivity",
    "pirDelaySeconds",
    "nightMode",
    "schedule",
    "version",
    "claimNumber",
    "updatedAt",
  ],
  placement: [
    "id",
    "cameraId",
    "lat",
    "lng",
    "accuracyM",
    "threeWords",
    "notes",
    "photoUrl",
    "placedAt",
    "removedAt",
    "byUserId",
  ],
  membership: [
    "id",
    "cameraId",
    "userId",
    "role",
    "email",
    "displayName",
    "createdAt",
  ],
  invite: [
    "id",
    "cameraId",
    "cameraName",
    "email",
    "role",
    "status",
    "invitedBy",
    "createdAt",
    "expiresAt",
  ],
};

/** A pass is not stored: the server signs it for the device that pulls. */
export const RECORD_KINDS = [...Object.keys(RECORD_FIELDS), "pass"];

export const pick = (row, fields) =>
  Object.fromEntries(fields.map((field) => [field, row[field]]));

export const publicRecord = (kind, row) => pick(row, RECORD_FIELDS[kind]);
