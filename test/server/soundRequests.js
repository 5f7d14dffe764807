// One of each request, for the tests that damage them.
import { randomUUID } from "node:crypto";
import { newEmail, pushBody, TEST_DEVICE } from "../support/accounts.js";
import {
  cameraUpdate,
  edit,
  newCamera,
  newPlacement,
  newSite,
  settingsReport,
  statusReport,
} from "../support/edits.js";

export function routesWithBodies({ cameraId, owner }) {
  const entry = {
    email: newEmail(),
    password: "long enough",
    code: "123456",
    device: TEST_DEVICE,
  };
  return [
    ["POST", "/auth/signup", entry],
    ["POST", "/auth/signin", entry],
    ["POST", "/auth/code/request", { email: entry.email }],
    ["POST", "/auth/code/verify", entry],
    ["POST", "/account/prove", { code: entry.code }],
    [
      "PUT",
      "/account/password",
      { password: "long enough", currentPassword: "wrong" },
    ],
    [
      "POST",
      `/cameras/${cameraId}/invites`,
      { id: randomUUID(), email: entry.email, role: "viewer" },
    ],
    [
      "PATCH",
      `/cameras/${cameraId}/members/${owner.userId}`,
      { role: "viewer" },
    ],
    ["POST", "/sync", { ...pushBody([newPlacement(cameraId)]), since: null }],
  ];
}

export const ROUTES_WITH_PARAMETERS = [
  "GET /sync?since=*",
  "GET /sync?since=*&since=*&*=*&wait[*]=*",
  "GET /sync?limit=*&wait=*",
  "GET /serials/*",
  "GET /serials/GL1?claimNumber=*",
  "DELETE /devices/*",
  "POST /cameras/*/invites",
  "POST /invites/*/accept",
  "POST /invites/*/decline",
  "DELETE /invites/*",
  "PATCH /cameras/*/members/*",
  "DELETE /cameras/*/members/*",
  "GET /placements/*/photo",
  "POST /placements/*/photo",
];

export function soundEdits({ owner, cameraId, siteId, placementId }) {
  return [
    newSite(),
    edit("site.update", siteId, { name: "Fen" }, 1),
    newCamera({
      siteId,
      wifiSsid: "Home",
      address: "http://camera.invalid",
      sealedSecret: "x",
    }),
    cameraUpdate(cameraId, { name: "Pond", siteId, wifiSsid: "Home" }),
    statusReport(cameraId, { temperatureC: 4, storageId: "A1", fileCount: 3 }),
    edit("camera.report", cameraId, {
      firmware: "2.0",
      revocationsDelivered: 0,
    }),
    settingsReport(cameraId, {
      version: 2,
      schedule: [{ days: [1], start: "20:00", end: "06:00" }],
    }),
    newPlacement(cameraId, { follows: placementId }),
    edit("user.update", owner.userId, { displayName: "Robin" }, 1),
    edit("device.update", owner.deviceId, {
      pushToken: "token",
      name: "Phone",
    }),
  ];
}
