import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { drawFile, drawSmallPicture, shrinkPhoto } from "../pictures/index.js";
import { noiseOf } from "./noise.js";

const GREY_JPEG = Buffer.from(
  "/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAGAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AH//Z",
  "base64",
);

/** A file's bytes from `start` up to `end`. Past what is drawn, they are noise. */
export async function readBytes(file, start, end) {
  if (start === end) return Buffer.alloc(0);
  if (file.path)
    return buffer(createReadStream(file.path, { start, end: end - 1 }));
  if (!file.drawn) return noiseOf(file, start, end);
  const drawn = (await drawFile(file)).subarray(start, end);
  return Buffer.concat([drawn, noiseOf(file, start + drawn.length, end)]);
}

/** A file's "thumb" or "preview", or null if it has none. */
export async function readSmallPicture(file, size) {
  if (file.noThumbnail || file.size === 0) return null;
  if (file.path) return shrinkPhoto(file.path, size);
  return file.drawn ? drawSmallPicture(file, size) : GREY_JPEG;
}
