import { hostUtcOffsetMinutes } from "../firmware/clock.js";
import { SIZES } from "../pictures/sizes.js";
import { mediaTypeOf } from "./fileTypes.js";

const FILES_PER_FOLDER = 9999;
const FIRST_FOLDER = 100;
const USUAL_CLIP_SECONDS = 10;

const DEFAULTS = {
  image: (random, { photoBytes }) => ({
    extension: "JPG",
    size: Math.round(photoBytes * random.between(0.88, 1.12)),
    ...SIZES.photo,
  }),
  video: (random, { seconds = USUAL_CLIP_SECONDS }) => ({
    extension: "MP4",
    size: 1_500_000 + seconds * random.integer(180_000, 220_000),
    seconds,
    ...SIZES.video,
  }),
};

export const typeOf = ({ type, name }) =>
  type ?? (name ? mediaTypeOf(name) : "image");

/** Completes a file's spec as a camera would: named by its counter, and taken now. */
export function newFile(spec, { id, random, drawn, habitat, photoBytes }) {
  const type = typeOf(spec);
  const { extension, size, seconds, width, height } = DEFAULTS[type](random, {
    photoBytes,
    seconds: spec.seconds,
  });
  const counter = String(((id - 1) % FILES_PER_FOLDER) + 1).padStart(4, "0");
  const folderNumber = FIRST_FOLDER + Math.floor((id - 1) / FILES_PER_FOLDER);

  const usual = {
    name: `IMG_${counter}.${extension}`,
    folder: `${folderNumber}GLOAM`,
    takenAtMs: Date.now(),
    utcOffsetMinutes: spec.utcOffsetMinutes ?? hostUtcOffsetMinutes(),
    // Which animal it shows, and how far across the scene that has come.
    visit: random.seed(),
    progress: 0.5,
    noiseSeed: random.seed(),
    size,
    seconds,
    width,
    height,
    drawn,
    habitat,
  };
  return Object.assign(usual, spec, { id, type });
}
