// What a phone read from a camera. The camera is the truth, so these never conflict.
import { membershipOf } from "../audience.js";
import { onCamera } from "./access.js";
import { serverTime } from "./clock.js";
import { countAtLastDemotion } from "./revocations.js";
import { ACCEPTED } from "./verdicts.js";

function takeReading(world, camera, { status, firmware }, actor) {
  if (status) {
    const reportedAt = serverTime(status.reportedAt, actor);
    if (camera.lastSeenAt && reportedAt < camera.lastSeenAt) return;
    world.patch("camera", camera.id, {
      lastStatus: { ...status, reportedAt },
      lastSeenAt: reportedAt,
    });
  }
  if (firmware) world.patch("camera", camera.id, { firmware });
}

/** A member whose own demotion is still on its way gains by saying that it has arrived. */
function isImpartial(world, camera, { userId }) {
  const { id } = membershipOf(world, camera.id, userId);
  return countAtLastDemotion(camera, id) <= camera.revocationsDelivered;
}

function takeDelivery(world, camera, fields, actor) {
  const { revocationsDelivered, claimNumber = camera.claimNumber } = fields;
  const isProgress =
    claimNumber === camera.claimNumber &&
    revocationsDelivered > camera.revocationsDelivered &&
    revocationsDelivered <= camera.revocationCount;
  if (isProgress && isImpartial(world, camera, actor)) {
    world.patch("camera", camera.id, { revocationsDelivered });
  }
}

export const reportCamera = onCamera("view", (world, camera, edit, actor) => {
  takeReading(world, camera, edit.fields, actor);
  takeDelivery(world, camera, edit.fields, actor);
  return ACCEPTED;
});

/** A reset starts a new claim, and the camera's count of versions with it. */
function isNewerSnapshot(snapshot, stored, camera) {
  if (snapshot.claimNumber !== camera.claimNumber) return false;
  if (stored?.claimNumber !== camera.claimNumber) return true;
  return snapshot.version > stored.version;
}

export const reportSettings = onCamera(
  "changeSettings",
  (world, camera, { fields }, { now }) => {
    if (isNewerSnapshot(fields, world.get("settings", camera.id), camera)) {
      world.put("settings", { ...fields, id: camera.id, updatedAt: now });
    }
    return ACCEPTED;
  },
);
