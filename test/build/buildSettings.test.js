import assert from "node:assert/strict";
import { test } from "node:test";
import readBuildSettings from "../../plugins/readBuildSettings.js";

const apiUrlOf = (API_URL, NODE_ENV) =>
  readBuildSettings({ API_URL, NODE_ENV }).apiUrl;

test("a build needs the server's address", () => {
  for (const address of [undefined, "", "api.test:8080", "https://"]) {
    assert.throws(() => apiUrlOf(address), /Set API_URL/);
  }
});

test("only a development build may use plain HTTP", () => {
  assert.equal(apiUrlOf("http://api.test", "development"), "http://api.test");
  assert.throws(() => apiUrlOf("http://api.test", "production"), /https:/);
});

test("the address is taken as typed", () => {
  assert.equal(
    apiUrlOf(" HTTPS://Api.test/v1/ ", "production"),
    "https://api.test/v1",
  );
});
