import { Router } from "express";

export function healthRoutes({ store }) {
  return Router()
    .get("/reachable", (request, response) => response.sendStatus(204))
    .get("/health", (request, response) => response.json({ status: "up" }))
    .get("/ready", async (request, response) => {
      await store.ping();
      response.json({ status: "ready" });
    });
}
