import {
  idSchema,
  LIMITS,
  refuse,
  refuseAccess,
} from "@gloaming/modules/rules";
import { Router } from "express";
import { throwIfRefused } from "../http/errors.js";
import { bytesBody, parse } from "../http/input.js";
import { cleanPhoto } from "./clean.js";

/** A placement keeps its first photo, so a repeated upload changes nothing. */
function attachPhoto(world, { id, bytes }, actor) {
  const placement = world.get("placement", id);
  const camera = world.get("camera", placement?.cameraId);
  throwIfRefused(refuseAccess(world, camera, actor, "place"));
  if (placement.photoUrl) return;

  world.put("photo", { id, bytes });
  world.patch("placement", id, { photoUrl: `/placements/${id}/photo` });
}

export function photoRoutes({ store, writer, limit }) {
  async function upload({ session, params, body }, response) {
    const id = parse(idSchema, params.id);
    const bytes = await cleanPhoto(body);
    const scope = { placementIds: [id], withContents: true };
    await writer.write(session, scope, (world, actor) =>
      attachPhoto(world, { id, bytes }, actor),
    );
    response.sendStatus(204);
  }

  async function download({ session, params }, response) {
    const bytes = await store.findPhoto(
      parse(idSchema, params.id),
      session.userId,
    );
    if (!bytes) throwIfRefused(refuse("noAccess"));
    response.type("jpeg").send(bytes);
  }

  return Router()
    .post(
      "/placements/:id/photo",
      limit.photos,
      bytesBody(LIMITS.photoBytes),
      upload,
    )
    .get("/placements/:id/photo", download);
}
