import cors from "cors";
import express from "express";
import { listenOnLoopback, LOOPBACK_ORIGIN } from "../listen.js";
import { cameraRoutes } from "./cameraRoutes.js";
import { galleryRoutes } from "./galleryRoutes.js";
import { pageRoutes } from "./pageRoutes.js";
import { createPhones } from "./phones.js";

/** Serves the workbench page, and lets it and the browser phones reach the simulated world. */
export async function startWorkbench({ port, config, inbox, farm, dataDir }) {
  const phones = createPhones();
  const app = express();

  app.use(cors({ origin: LOOPBACK_ORIGIN, maxAge: 600 }), express.json());
  app.use(pageRoutes());
  app.use("/cameras", cameraRoutes(farm));
  app.use("/gallery", galleryRoutes(dataDir));
  app.get("/config", (request, response) => response.json(config));
  app.get("/mail", (request, response) => response.json(inbox.messages));
  app.get("/phones/:id", ({ params }, response) =>
    response.json(phones.get(params.id)),
  );
  app.patch("/phones/:id", ({ params, body }, response) => {
    phones.set(params.id, body);
    response.json(phones.get(params.id));
  });

  const { server, url, close } = await listenOnLoopback(app, port);
  server.on("upgrade", phones.upgrade);

  return {
    url,
    phones,
    close() {
      phones.close();
      return close();
    },
  };
}
