import {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { Card } from "./card/card.js";

/** Keeps cameras between runs, a JSON file each. */
export function createShelf(folder) {
  const pathOf = (serial) => join(folder, `${serial}.json`);
  mkdirSync(folder, { recursive: true });

  function read(name) {
    const saved = JSON.parse(readFileSync(join(folder, name), "utf8"));
    return { ...saved, card: saved.card && Card.restore(saved.card) };
  }

  return {
    /** The options that start each camera as it was left. */
    load: () =>
      readdirSync(folder)
        .filter((name) => name.endsWith(".json"))
        .map(read),
    // Synchronous, so that no reply tells of a change that a kill could undo.
    save(camera) {
      const path = pathOf(camera.serial);
      writeFileSync(`${path}.part`, JSON.stringify(camera.snapshot()));
      renameSync(`${path}.part`, path);
    },
    forget: (serial) => rmSync(pathOf(serial)),
  };
}
