import { randomBytes, randomUUID } from "node:crypto";

export const edit = (type, recordId, fields, baseVersion) => ({
  id: randomUUID(),
  type,
  recordId,
  fields,
  baseVersion,
});

export const newSite = (fields) =>
  edit("site.add", randomUUID(), { name: "Oak Wood", ...fields });

export const newCamera = (fields) =>
  edit("camera.add", randomUUID(), {
    serial: `GL${randomBytes(5).toString("hex").toUpperCase()}`,
    name: "Badger sett",
    model: "Tawny 4K",
    firmware: "1.0.0",
    wifiMode: "hotspot",
    claimNumber: 1,
    claimSecret: randomBytes(32).toString("base64url"),
    ...fields,
  });

export const newPlacement = (cameraId, fields) =>
  edit("placement.add", randomUUID(), {
    cameraId,
    lat: 51.50721,
    lng: -0.12758,
    accuracyM: 5,
    notes: "Oak by the stream",
    placedAt: new Date().toISOString(),
    ...fields,
  });

export const statusReport = (cameraId, status) =>
  edit("camera.report", cameraId, {
    status: {
      batteryPct: 80,
      sdTotalMb: 32_000,
      sdUsedMb: 4000,
      recording: false,
      reportedAt: new Date().toISOString(),
      ...status,
    },
  });

export const settingsReport = (cameraId, fields) =>
  edit("settings.report", cameraId, {
    resolution: "1080p",
    photoMp: 16,
    videoSeconds: 20,
    sensitivity: "medium",
    pirDelaySeconds: 30,
    nightMode: "auto",
    schedule: [],
    version: 1,
    claimNumber: 1,
    ...fields,
  });

export const cameraUpdate = (cameraId, fields, baseVersion = 1) =>
  edit("camera.update", cameraId, fields, baseVersion);
