import sharp from "sharp";
import { noiseOf } from "../card/noise.js";
import { formatDateTimeZone } from "../firmware/clock.js";
import { infoStrip } from "./infoStrip.js";
import { drawScene } from "./scene.js";
import { SIZES } from "./sizes.js";
import { sceneOf } from "./visit.js";

const COMMENT_MARKER = 0xfffe;
const MARKER_BYTES = 2;
const SHORTEST_SEGMENT_BYTES = 4;
const LONGEST_SEGMENT_BYTES = 65_000;
const DEGREES_STORED_AT = { 3: 180, 6: 270, 8: 90 };

function exifOf({ takenAtMs, utcOffsetMinutes }) {
  const [, time, zone] = formatDateTimeZone(takenAtMs, utcOffsetMinutes).match(
    /(.{19})(.*)/,
  );
  return {
    IFD0: { Make: "Gloaming", Model: "Simulated trail camera" },
    IFD2: { DateTimeOriginal: time, OffsetTimeOriginal: zone },
  };
}

/** Turns bytes into a run of JPEG comments of the same length. */
function asComments(filler) {
  const count = Math.ceil(filler.length / LONGEST_SEGMENT_BYTES);
  const startOf = (index) => Math.floor((index * filler.length) / count);
  for (let index = 0; index < count; index += 1) {
    const start = startOf(index);
    filler.writeUInt16BE(COMMENT_MARKER, start);
    filler.writeUInt16BE(
      startOf(index + 1) - start - MARKER_BYTES,
      start + MARKER_BYTES,
    );
  }
  return filler;
}

/** A card lists a size before anything is drawn, so comments after the EXIF make it up. */
function padded(jpeg, file) {
  const missing = file.size - (file.trailingBytes ?? 0) - jpeg.length;
  if (missing < SHORTEST_SEGMENT_BYTES) return jpeg;
  const exifEnd = 2 * MARKER_BYTES + jpeg.readUInt16BE(2 * MARKER_BYTES);
  const comments = asComments(noiseOf(file, 0, missing));
  return Buffer.concat([
    jpeg.subarray(0, exifEnd),
    comments,
    jpeg.subarray(exifEnd),
  ]);
}

/** As a camera mounted on its side stores it, with EXIF saying which way is up. */
async function turned(image, orientation) {
  const upright = await image.jpeg({ quality: 95 }).toBuffer();
  return sharp(upright)
    .rotate(DEGREES_STORED_AT[orientation])
    .withMetadata({ orientation });
}

export async function drawPhoto(file) {
  const scene = await drawScene(
    sceneOf(file),
    SIZES.photo,
    infoStrip(file, SIZES.photo),
  );
  const image = file.orientation
    ? await turned(scene, file.orientation)
    : scene;
  const jpeg = await image
    .withExif(exifOf(file))
    .jpeg({ quality: 76 })
    .toBuffer();
  return padded(jpeg, file);
}
