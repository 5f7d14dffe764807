import { membershipOf } from "../audience.js";
import { can } from "../roles.js";
import { refuse } from "./verdicts.js";

/** A camera that its owner paired on two phones has two ids, and one record. */
export function findCamera(world, id) {
  const camera = world.get("camera", id);
  return camera?.mergedInto ? world.get("camera", camera.mergedInto) : camera;
}

/** The one role check: a refusal, or nothing if the actor may go ahead. */
export function refuseAccess(world, camera, { userId }, action) {
  const membership = camera && membershipOf(world, camera.id, userId);
  if (!membership) return refuse("noAccess");
  return can(membership.role, action) ? null : refuse("forbidden");
}

/** Wraps a change to the camera that an edit names in the role check. */
export const onCamera = (action, change) => (world, edit, actor) => {
  const camera = findCamera(world, edit.fields?.cameraId ?? edit.recordId);
  return (
    refuseAccess(world, camera, actor, action) ??
    change(world, camera, edit, actor)
  );
};
