import sharp from "sharp";
import { cached } from "../cache.js";
import { drawClip } from "./clip.js";
import { infoStrip } from "./infoStrip.js";
import { FRAMES_PER_LOOP } from "./liveAction.js";
import { drawPhoto } from "./photo.js";
import { drawScene } from "./scene.js";
import { SIZES } from "./sizes.js";
import { animalOf, sceneOf } from "./visit.js";

const toJpeg = (image) => image.jpeg({ quality: 74 }).toBuffer();

/** The same file always gives the same bytes, so a download can resume after a restart. */
export const drawFile = cached(16, (file) =>
  file.type === "video" ? drawClip(file) : drawPhoto(file),
);

/** `size` is "thumb" or "preview". */
export const drawSmallPicture = cached(500, async (file, size) => {
  const overlays = size === "preview" ? infoStrip(file, SIZES.preview) : [];
  return toJpeg(await drawScene(sceneOf(file), SIZES[size], overlays));
});

/** The same for a photo on disk; null if it cannot be decoded. */
export const shrinkPhoto = cached(500, (path, size) => {
  const { width } = SIZES[size];
  const image = sharp(path, { autoOrient: true, failOn: "none" });
  return toJpeg(image.resize(width, width, { fit: "inside" })).catch(
    () => null,
  );
});

/** The action loops, so each frame is drawn once. */
export const drawLiveFrame = cached(
  2 * FRAMES_PER_LOOP,
  async (habitat, light, { visit, progress }) => {
    const animal = animalOf(habitat, visit, progress);
    return toJpeg(await drawScene({ habitat, light, animal }, SIZES.video));
  },
);
