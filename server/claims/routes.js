import { serialSchema } from "@gloaming/modules/rules";
import { Router } from "express";
import { z } from "zod";
import { parse } from "../http/input.js";
import { signRelease } from "./tokens.js";

const lookUpQuery = z.object({
  claimNumber: z.coerce.number().int().optional(),
});

function standingOf(camera, userId) {
  if (!camera) return { state: "free" };
  if (camera.ownerId !== userId) return { state: "taken" };
  return {
    state: "yours",
    cameraId: camera.id,
    claimNumber: camera.claimNumber,
  };
}

export function serialRoutes({ store, vault, limit }) {
  function releaseFor(cameras, claimNumber) {
    const removed = cameras.find(
      (camera) =>
        camera.deletedAt &&
        camera.sealedSecret &&
        camera.claimNumber === claimNumber,
    );
    return removed ? signRelease(vault.openClaim(removed)) : null;
  }

  async function lookUp({ params, query, session }, response) {
    const { claimNumber } = parse(lookUpQuery, query);
    const cameras = await store.findCameras(parse(serialSchema, params.serial));
    const registered = cameras.find(({ deletedAt }) => !deletedAt);
    const standing = standingOf(registered, session.userId);
    const release =
      standing.state === "taken" ? null : releaseFor(cameras, claimNumber);
    response.json({ cameraId: null, claimNumber: null, ...standing, release });
  }

  return Router().get("/serials/:serial", limit.serials, lookUp);
}
