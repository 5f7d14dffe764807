import { LIMITS } from "../limits.js";
import { onCamera } from "./access.js";
import { serverTime } from "./clock.js";
import { ACCEPTED, refuse } from "./verdicts.js";

const oldestFirst = (a, b) =>
  Date.parse(a.placedAt) - Date.parse(b.placedAt) || (a.id < b.id ? -1 : 1);

function timePlaced({ placedAt, follows, resent }, history, actor) {
  const time = serverTime(placedAt, resent ? { now: actor.now } : actor);
  const previous = history.find(({ id }) => id === follows);
  if (!previous || time > previous.placedAt) return time;
  return new Date(Date.parse(previous.placedAt) + 1).toISOString();
}

/** Each placement ends when the next begins, whatever order they arrived in. */
function closeAllButLatest(world, cameraId) {
  const history = world
    .where("placement", "cameraId", cameraId)
    .sort(oldestFirst);
  history.forEach((placement, position) => {
    const removedAt = history[position + 1]?.placedAt ?? null;
    if (placement.removedAt !== removedAt) {
      world.patch("placement", placement.id, { removedAt });
    }
  });
}

export const addPlacement = onCamera("place", (world, camera, edit, actor) => {
  const { recordId, fields } = edit;
  const existing = world.get("placement", recordId);
  if (existing) {
    return existing.cameraId === camera.id ? ACCEPTED : refuse("noAccess");
  }
  const history = world.where("placement", "cameraId", camera.id);
  if (history.length >= LIMITS.placementsPerCamera) {
    return refuse(
      "limit",
      `A camera keeps at most ${LIMITS.placementsPerCamera} placements.`,
    );
  }

  world.put("placement", {
    id: recordId,
    cameraId: camera.id,
    lat: fields.lat,
    lng: fields.lng,
    accuracyM: fields.accuracyM,
    threeWords: fields.threeWords ?? null,
    notes: fields.notes,
    photoUrl: null,
    placedAt: timePlaced(fields, history, actor),
    removedAt: null,
    byUserId: actor.userId,
  });
  closeAllButLatest(world, camera.id);
  return ACCEPTED;
});
