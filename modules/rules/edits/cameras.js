import { membershipsOf } from "../audience.js";
import { findCamera, onCamera, refuseAccess } from "./access.js";
import { isOwnSite } from "./sites.js";
import { ACCEPTED, refuse } from "./verdicts.js";
import { conflicts, withFields } from "./versions.js";

export function saveCameraFields(world, camera, fields, actor) {
  const { name } = world.put("camera", withFields(camera, fields, actor));
  if (name === camera.name) return;
  for (const invite of world.where("invite", "cameraId", camera.id)) {
    world.patch("invite", invite.id, { cameraName: name });
  }
}

export const updateCamera = onCamera("edit", (world, camera, edit, actor) => {
  const { siteId } = edit.fields;
  if (conflicts(camera, edit, actor)) return refuse("conflict");
  if (siteId && !isOwnSite(world, siteId, actor)) return refuse("siteGone");

  saveCameraFields(world, camera, edit.fields, actor);
  return ACCEPTED;
});

export function removeCamera(world, { recordId }, actor) {
  const camera = findCamera(world, recordId);
  if (camera?.deletedAt && camera.ownerId === actor.userId) return ACCEPTED;
  const refusal = refuseAccess(world, camera, actor, "remove");
  if (refusal) return refusal;

  world.patch("camera", camera.id, { deletedAt: actor.now, siteId: null });
  for (const { id } of membershipsOf(world, camera.id)) {
    world.remove("membership", id);
  }
  for (const { id } of world.where("invite", "cameraId", camera.id)) {
    world.remove("invite", id);
  }
  return ACCEPTED;
}
