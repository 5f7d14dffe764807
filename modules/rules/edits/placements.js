import { LIMITS } from "../limits.js";
import { onCamera } from "./access.js";
import { serverTime } from "./clock.js";
import { ACCEPTED, refuse } from "./verdicts.js";

const isBefore = (a, b) =>
  a.placedAt === b.placedAt ? a.id < b.id : a.placedAt < b.placedAt;

function timePlaced({ placedAt, follows, resent }, history, actor) {
  const time = serverTime(placedAt, resent ? { now: actor.now } : actor);
  const previous = history.find(({ id }) => id === follows);
  if (!previous || time > previous.placedAt) return time;
  return new Date(Date.parse(previous.placedAt) + 1).toISOString();
}

function neighboursOf(placement, history) {
  let previous, next;
  for (const other of history) {
    if (isBefore(other, placement)) {
      if (!previous || isBefore(previous, other)) previous = other;
    } else if (!next || isBefore(other, next)) {
      next = other;
    }
  }
  return { previous, next };
}

/** Each placement ends when the next begins, whatever order they arrived in. */
function slotIn(world, placement, history) {
  const { previous, next } = neighboursOf(placement, history);
  world.put("placement", { ...placement, removedAt: next?.placedAt ?? null });
  if (previous) {
    world.patch("placement", previous.id, { removedAt: placement.placedAt });
  }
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

  const placement = {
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
  };
  slotIn(world, placement, history);
  return ACCEPTED;
});
