import { Router } from "express";
import { drawLiveFrame, drawSmallPicture } from "../camera/pictures/index.js";
import { HABITATS } from "../camera/pictures/scenery/index.js";
import { createCameraBench } from "./cameraBench.js";

function pictureOf(camera) {
  const newest = camera.card?.files.at(-1);
  return newest && !newest.path
    ? drawSmallPicture(newest, "thumb")
    : drawLiveFrame(camera.describe().habitat, "day", {
        visit: 1,
        progress: 0.5,
      });
}

/** The workbench page's hands on the simulated cameras. */
export function cameraRoutes(farm) {
  const bench = createCameraBench(farm);
  const habitats = Object.keys(HABITATS);

  return Router()
    .param("serial", (request, response, next, serial) => {
      request.camera = farm.get(serial);
      next(request.camera ? undefined : "route");
    })
    .get("/", (request, response) => response.json(bench.describe()))
    .put("/new", async (request, response) => {
      const habitat = habitats[farm.list().length % habitats.length];
      await farm.add({ habitat, card: { files: 120 } });
      response.json({});
    })
    .get("/:serial/picture", async ({ camera }, response) =>
      response.type("jpeg").send(await pictureOf(camera)),
    )
    .put("/:serial/:action", ({ camera, params, body }, response, next) => {
      if (!bench.actions.has(params.action)) return next();
      try {
        bench.actions.get(params.action)(camera, body?.value);
        response.json({});
      } catch (error) {
        response
          .status(400)
          .json({ message: error.issues?.[0].message ?? error.message });
      }
    });
}
