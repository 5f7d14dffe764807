import { Failure } from "../../transport/index.js";

// Below the ten seconds that a pairing step may take.
const LOOK_UP_TIMEOUT_MS = 8_000;
const PHOTO_TIMEOUT_MS = 120_000;

/** Android hands over a body that was cut short as if it were whole. */
async function readWholeBytes(response) {
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (bytes.length < Number(response.headers.get("Content-Length"))) {
    throw new Failure("network", "The photo was cut short.");
  }
  return bytes;
}

/** What only the server can do, and so cannot be queued. */
export function createOnlineActions({ call, syncNow, newId }) {
  /** These routes answer with no records, so the result is pulled. */
  async function change(method, path, json) {
    await call(method, path, { json });
    await syncNow();
  }

  const memberPath = (cameraId, userId) =>
    `/cameras/${cameraId}/members/${userId}`;
  const photoPath = (placementId) => `/placements/${placementId}/photo`;

  return {
    lookUpSerial(serial, claimNumber) {
      const query = claimNumber == null ? "" : `?claimNumber=${claimNumber}`;
      return call("GET", `/serials/${encodeURIComponent(serial)}${query}`, {
        timeoutMs: LOOK_UP_TIMEOUT_MS,
      });
    },

    invite: (cameraId, { email, role }) =>
      change("POST", `/cameras/${cameraId}/invites`, {
        id: newId(),
        email,
        role,
      }),
    revokeInvite: (id) => change("DELETE", `/invites/${id}`),
    acceptInvite: (id) => change("POST", `/invites/${id}/accept`),
    declineInvite: (id) => change("POST", `/invites/${id}/decline`),
    changeRole: (cameraId, userId, role) =>
      change("PATCH", memberPath(cameraId, userId), { role }),
    removeMember: (cameraId, userId) =>
      change("DELETE", memberPath(cameraId, userId)),

    proveEmail: ({ code }) => change("POST", "/account/prove", { code }),
    setPassword: (passwords) => change("PUT", "/account/password", passwords),
    signOutDevice: (id) => change("DELETE", `/devices/${id}`),

    uploadPlacementPhoto: (placementId, bytes) =>
      call("POST", photoPath(placementId), {
        headers: { "Content-Type": "image/jpeg" },
        body: bytes,
        timeoutMs: PHOTO_TIMEOUT_MS,
      }),
    downloadPlacementPhoto: (placementId) =>
      call("GET", photoPath(placementId), {
        read: readWholeBytes,
        timeoutMs: PHOTO_TIMEOUT_MS,
      }),
  };
}
