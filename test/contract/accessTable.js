// Every route and kind of edit that touches an owner's things, and who may use it.
import { newEmail, pushBody } from "../support/accounts.js";
import {
  cameraUpdate,
  edit,
  newCamera,
  newPlacement,
  newSite,
  settingsReport,
  statusReport,
} from "../support/edits.js";

export const CALLERS = [
  "nobody",
  "stranger",
  "removed",
  "invitee",
  "viewer",
  "operator",
  "owner",
];

export const SIGNED_IN = CALLERS.slice(1);
export const MEMBERS = ["viewer", "operator", "owner"];
const OPERATORS = ["operator", "owner"];
const OWNER = ["owner"];
const INVITEE = ["invitee"];

const pushing = (change) => ["POST", "/sync", pushBody([change])];
const photoPath = ({ placementId }) => `/placements/${placementId}/photo`;
const guestPath = ({ cameraId, guestId }) =>
  `/cameras/${cameraId}/members/${guestId}`;

/** Name → `[who may, scene => [method, path, body]]`. Rows that destroy something come last. */
export const ACCESS = {
  pull: [SIGNED_IN, () => ["GET", "/sync"]],
  "look up a serial": [
    SIGNED_IN,
    ({ serial }) => ["GET", `/serials/${serial}`],
  ],
  "site.add": [SIGNED_IN, () => pushing(newSite())],
  "site.update": [
    OWNER,
    ({ siteId }) => pushing(edit("site.update", siteId, { name: "Fen" }, 1)),
  ],
  "site.remove": [
    OWNER,
    ({ emptySiteId }) => pushing(edit("site.remove", emptySiteId)),
  ],
  "camera.add": [SIGNED_IN, () => pushing(newCamera())],
  "camera.add again": [OWNER, ({ serial }) => pushing(newCamera({ serial }))],
  "camera.update": [
    OWNER,
    ({ cameraId }) => pushing(cameraUpdate(cameraId, { name: "Pond" })),
  ],
  "camera.report": [MEMBERS, ({ cameraId }) => pushing(statusReport(cameraId))],
  "settings.report": [
    OPERATORS,
    ({ cameraId }) => pushing(settingsReport(cameraId, { version: 2 })),
  ],
  "placement.add": [
    OPERATORS,
    ({ cameraId }) => pushing(newPlacement(cameraId)),
  ],
  "user.update": [
    OWNER,
    ({ owner }) =>
      pushing(edit("user.update", owner.userId, { displayName: "Robin" }, 1)),
  ],
  "device.update": [
    OWNER,
    ({ owner }) =>
      pushing(edit("device.update", owner.deviceId, { pushToken: "token" })),
  ],
  "upload a photo": [
    OPERATORS,
    (scene) => ["POST", photoPath(scene), scene.photo],
  ],
  "fetch a photo": [MEMBERS, (scene) => ["GET", photoPath(scene)]],
  invite: [
    OWNER,
    ({ cameraId }) => [
      "POST",
      `/cameras/${cameraId}/invites`,
      { email: newEmail(), role: "viewer" },
    ],
  ],
  "revoke an invitation": [
    OWNER,
    ({ invites }) => ["DELETE", `/invites/${invites.toRevoke}`],
  ],
  "decline an invitation": [
    INVITEE,
    ({ invites }) => ["POST", `/invites/${invites.toDecline}/decline`],
  ],
  "accept an invitation": [
    INVITEE,
    ({ invites }) => ["POST", `/invites/${invites.toAccept}/accept`],
  ],
  "change a role": [
    OWNER,
    (scene) => ["PATCH", guestPath(scene), { role: "operator" }],
  ],
  "remove a member": [OWNER, (scene) => ["DELETE", guestPath(scene)]],
  "sign out a device": [
    OWNER,
    ({ tabletId }) => ["DELETE", `/devices/${tabletId}`],
  ],
  "camera.remove": [
    OWNER,
    ({ cameraId }) => pushing(edit("camera.remove", cameraId)),
  ],
};

/** These can only ever act on the caller's own account. */
export const OWN_ACCOUNT_ROUTES = [
  ["POST", "/auth/signout"],
  ["POST", "/account/prove"],
  ["PUT", "/account/password"],
  ["DELETE", "/account"],
];
