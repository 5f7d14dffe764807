import { createRandom } from "../random.js";
import { HABITATS } from "./scenery/index.js";
import { WIDTH } from "./svg.js";
import { lightAt } from "./weather.js";

const WALK_PIXELS = 700;
const STRIDE_PIXELS = 190;

/** The animal of a visit. At `progress` 0.5 it is near the middle of the picture. */
export function animalOf(habitat, visit, progress) {
  const random = createRandom(visit);
  const facing = random.pick([-1, 1]);
  const walked = (progress - 0.5) * WALK_PIXELS;
  return {
    name: random.pick(HABITATS[habitat].animals),
    build: random.pick([0.9, 1.05, 1.2]),
    facing,
    x: WIDTH / 2 + random.between(-110, 110) + facing * walked,
    stride: random.between(10, 11) + walked / STRIDE_PIXELS,
  };
}

export const sceneOf = (file, progress = file.progress) => ({
  habitat: file.habitat,
  light: lightAt(file.takenAtMs, file.utcOffsetMinutes, file.nightMode),
  animal: animalOf(file.habitat, file.visit, progress),
});
