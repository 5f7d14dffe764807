import { join } from "node:path";
import { ROOT, runExpo } from "../../../dev/expoCli.js";

export const WEB_BUILD = join(ROOT, "dev/dist");

/** Exports the dev entry for the browser, as a release would be bundled. */
export default async function buildForBrowser(flags = []) {
  await runExpo([
    "export",
    ...flags,
    "-p",
    "web",
    "--output-dir",
    "dist",
    "dev",
  ]);
}

// Minifying takes longer than it saves the tests.
if (process.argv[1] === import.meta.filename) {
  await buildForBrowser(["--no-minify"]);
}
