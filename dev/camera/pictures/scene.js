import sharp from "sharp";
import { createRandom } from "../random.js";
import { ANIMAL_BOUNDS, drawAnimal } from "./animals/index.js";
import { cached } from "../cache.js";
import { paletteOf } from "./lights.js";
import { vignette } from "./scenery/atmosphere.js";
import { HABITATS } from "./scenery/index.js";
import { svgFile, TRAIL, WIDTH } from "./svg.js";

// The same seed in every light, because the camera does not move.
const SCENERY_SEED = 11;
const GRAIN_TILE = { width: 256, height: 256, channels: 1 };
const POSES = 12;

async function toLayer(image) {
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return { input: data, raw: { width, height, channels } };
}

const grain = cached(2, (strength) => {
  const random = createRandom(SCENERY_SEED);
  const pixels = Buffer.alloc(GRAIN_TILE.width * GRAIN_TILE.height);
  const input = pixels.map(() => 128 + random.between(-strength, strength));
  return { input, raw: GRAIN_TILE, tile: true, blend: "overlay" };
});

const sceneryLayers = cached(32, (habitat, light, size) => {
  const { behind, inFront } = HABITATS[habitat];
  const palette = paletteOf(light);
  const scene = () => ({ ...palette, random: createRandom(SCENERY_SEED) });
  const drawings = [behind(scene()), [...inFront(scene()), vignette(palette)]];
  return Promise.all(
    drawings.map((parts) => toLayer(sharp(svgFile(size, parts.join(""))))),
  );
});

const animalLayer = cached(64, (pose, light, zoom) => {
  const [, , width, height] = ANIMAL_BOUNDS.map((side) =>
    Math.round(side * zoom),
  );
  const drawing = drawAnimal(pose, paletteOf(light));
  return toLayer(sharp(svgFile({ width, height }, drawing, ANIMAL_BOUNDS)));
});

async function placeAnimal({ x, stride, build, ...animal }, light, size) {
  const zoom = size.width / WIDTH;
  const pose = {
    ...animal,
    stride: (Math.round(stride * POSES) % POSES) / POSES,
  };
  const [left, top] = ANIMAL_BOUNDS;
  return {
    ...(await animalLayer(pose, light, zoom * build)),
    left: Math.round((x + left * build) * zoom),
    top: Math.round((TRAIL + top * build) * zoom),
  };
}

/** A habitat in some light with an animal on its trail, as a sharp image. */
export async function drawScene(
  { habitat, light, animal },
  size,
  overlays = [],
) {
  const [[behind, inFront], visitor] = await Promise.all([
    sceneryLayers(habitat, light, size),
    placeAnimal(animal, light, size),
  ]);
  const nightGrain = light === "infrared" ? [grain(22)] : [];
  return sharp(behind.input, { raw: behind.raw }).composite([
    visitor,
    inFront,
    ...nightGrain,
    ...overlays,
  ]);
}
