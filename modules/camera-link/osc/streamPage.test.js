import assert from "node:assert/strict";
import { test } from "node:test";
import { streamPage } from "./streamPage.js";

test("an address or a pass stays text inside the page", () => {
  const request = {
    url: "http://camera.invalid/</script><script>steal()</script>",
    headers: { Authorization: '"); steal(); ("' },
  };
  const lastScript = streamPage(request).split("<script>").at(-1);
  const [, argument] = /^\s*play\((.*)\);\s*<\/script>/.exec(lastScript);
  assert.deepEqual(JSON.parse(argument), request);
});
