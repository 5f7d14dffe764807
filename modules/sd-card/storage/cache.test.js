import assert from "node:assert/strict";
import { test } from "node:test";
import { nodeStandIns } from "../../../dev/stand-ins/node.js";
import { createPhone } from "../../../dev/stand-ins/phone.js";
import { createCache } from "./cache.js";

const NAMES = ["fox", "owl", "bat", "elk"];

test("past its cap, a cache drops what has gone unused for longest, also after a restart", async () => {
  const { files } = nodeStandIns(createPhone());
  const open = () =>
    createCache({ files, folder: "cache", maxBytes: 9, onChange() {} });
  const before = open();
  for (const name of NAMES) {
    await before.add(name, { name, bytes: 3 }, (path) =>
      files.write(path, name),
    );
  }
  await before.find("fox");
  await before.flush();

  const cache = open();
  await cache.trim(new Set(["owl"]));

  const sizes = await Promise.all(
    NAMES.map((name) => files.size(`cache/${name}`)),
  );
  assert.deepEqual(sizes, [3, 3, null, 3]);
  assert.equal(cache.totalBytes(), 9);
});
