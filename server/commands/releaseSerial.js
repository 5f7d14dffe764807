// Frees the serial of a camera that was sold, by removing it in its owner's name.
import { applyEdit, serialSchema } from "@gloaming/modules/rules";
import { now } from "../durations.js";
import { SetupError } from "../settings.js";
import { scopeOf } from "../sync/scope.js";
import { runOnStore } from "./run.js";

await runOnStore(async (store) => {
  const serial = serialSchema.safeParse(process.argv[2]).data;
  if (!serial) {
    throw new SetupError("Give the camera's serial, such as GL24000417.");
  }

  const cameras = await store.findCameras(serial);
  const camera = cameras.find(({ deletedAt }) => !deletedAt);
  if (!camera) throw new SetupError(`No account holds ${serial}.`);

  const edit = { type: "camera.remove", recordId: camera.id };
  const owner = { userId: camera.ownerId, now: now() };
  await store.write(scopeOf([edit]), (world) => applyEdit(world, edit, owner));
  return `Released ${serial}. Anyone with its pairing code can now pair it.`;
});
