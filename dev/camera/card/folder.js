import { readdir, stat } from "node:fs/promises";
import { basename, dirname, join, resolve } from "node:path";
import exifr from "exifr";
import sharp from "sharp";
import { parseDateTimeZone } from "../firmware/clock.js";
import { mediaTypeOf } from "./fileTypes.js";

const UNDECODED = {
  width: 0,
  height: 0,
  seconds: undefined,
  noThumbnail: true,
};

async function photoFacts(path) {
  const { autoOrient: size } = await sharp(path).metadata();
  const tags = await exifr.parse(path, { reviveValues: false });
  // EXIF seldom names its zone, and UTC keeps the wall clock as it was written.
  const zone = tags?.OffsetTimeOriginal ?? "+00:00";
  const time = parseDateTimeZone(`${tags?.DateTimeOriginal}${zone}`);
  if (!time) return size;
  return {
    ...size,
    takenAtMs: time.ms,
    utcOffsetMinutes: time.utcOffsetMinutes,
  };
}

async function specOf(path) {
  const { size, mtime } = await stat(path);
  const name = basename(path);
  const isPhoto = mediaTypeOf(name) === "image";
  const facts = isPhoto
    ? await photoFacts(path).catch(() => UNDECODED)
    : UNDECODED;
  const folder = basename(dirname(path));
  return { path, name, folder, size, takenAtMs: mtime.getTime(), ...facts };
}

/** The spec of a card that holds a folder's files. The folder is only ever read. */
export async function readFolderCard(folder) {
  const entries = await readdir(resolve(folder), {
    recursive: true,
    withFileTypes: true,
  });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  const files = [];
  for (const path of paths.sort()) files.push(await specOf(path));
  return { folder, files };
}
