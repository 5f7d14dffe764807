import { createWriteStream, existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { join, parse } from "node:path";
import { pipeline } from "node:stream/promises";
import { Router } from "express";

const PLAIN_NAME = /^[\w-]+\.\w+$/;

// A photo library keeps both copies of a file that is saved again.
function unusedPath(folder, fileName) {
  const { name, ext } = parse(fileName);
  let path = join(folder, fileName);
  for (let copy = 2; existsSync(path); copy += 1) {
    path = join(folder, `${name} (${copy})${ext}`);
  }
  return path;
}

/** The browser phones' photo library: real files in `dataDir`/gallery. */
export function galleryRoutes(dataDir) {
  return Router().post("/:name", async (request, response) => {
    const { name } = request.params;
    if (!PLAIN_NAME.test(name)) return response.sendStatus(400);

    const folder = join(dataDir, "gallery");
    await mkdir(folder, { recursive: true });
    await pipeline(request, createWriteStream(unusedPath(folder, name)));
    response.sendStatus(201);
  });
}
