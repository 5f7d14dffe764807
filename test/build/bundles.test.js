import assert from "node:assert/strict";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { runExpo } from "../../dev/expoCli.js";

const SHIPPED = /^\/?(index\.js|(app|assets|modules|native)\/)/;

async function sourcesOf(output, os) {
  const folder = join(output, "_expo/static/js", os);
  const map = (await readdir(folder)).find((name) => name.endsWith(".map"));
  return JSON.parse(await readFile(join(folder, map), "utf8")).sources;
}

test("the phone bundles", async (t) => {
  const output = await mkdtemp(join(tmpdir(), "gloaming-bundles-"));
  t.after(() => rm(output, { recursive: true }));
  await runExpo(
    [
      "export",
      "-p",
      "ios",
      "-p",
      "android",
      "--source-maps",
      "--no-bytecode",
      "--no-minify",
      "--output-dir",
      output,
    ],
    {
      env: { API_URL: "https://api.gloaming.example" },
    },
  );

  for (const os of ["ios", "android"]) {
    const sources = await sourcesOf(output, os);

    await t.test(
      `${os} holds nothing of dev/, test/, bench/ or server/`,
      () => {
        const ours = sources.filter(
          (source) =>
            /\.jsx?$/.test(source) && !/node_modules|^\0/.test(source),
        );
        assert.ok(ours.some((source) => source.endsWith("app/App.jsx")));
        assert.deepEqual(
          ours.filter(
            (source) => !SHIPPED.test(source) || source.includes(".test."),
          ),
          [],
        );
      },
    );

    await t.test(`${os} holds the real phone libraries`, () => {
      for (const library of ["react-native-ble-plx", "expo-secure-store"]) {
        assert.ok(
          sources.some((source) => source.includes(`node_modules/${library}/`)),
          library,
        );
      }
    });
  }
});
