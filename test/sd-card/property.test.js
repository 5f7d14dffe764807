import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { test } from "node:test";

// The stories run in a process of their own: the test runner traces every promise, which doubles their time.
test("whatever befalls the queue, saved means identical, nothing unsaved is freed, and it ends", () => {
  const script = join(import.meta.dirname, "stories.js");

  const output = execFileSync(process.execPath, [script], { encoding: "utf8" });

  assert.equal(output, "500 stories held.\n");
});
