import { createFiles } from "./files.js";
import { createSettings } from "./settings.js";
import { createStream } from "./stream.js";

/** The connected camera in terms that hold for any make. */
export function createOscCamera(wire) {
  return {
    files: createFiles(wire),
    settings: createSettings(wire),
    stream: createStream(wire),
  };
}
