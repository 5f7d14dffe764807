import assert from "node:assert/strict";
import { test } from "node:test";
import { describeSetting, SETTINGS, settingsSchema } from "./catalogue.js";

const accepts = (key, value) =>
  settingsSchema.shape[key].safeParse(value).success;

test("every value that the form offers is valid and has a name of its own", () => {
  for (const { key, values = [], describe } of SETTINGS) {
    assert.ok(values.every((value) => accepts(key, value)));
    assert.equal(new Set(values.map(describe)).size, values.length);
  }
});

test("lengths of time are whole seconds within their limits", () => {
  const accepted = (key, values) =>
    values.filter((value) => accepts(key, value));
  assert.deepEqual(
    accepted("videoSeconds", [4, 5, 37, 37.5, "60", 180, 181]),
    [5, 37, 180],
  );
  assert.deepEqual(accepted("pirDelaySeconds", [-1, 0, 3600, 3601]), [0, 3600]);
});

test("lengths of time read as people say them", () => {
  assert.deepEqual(
    [0, 5, 90, 1800].map((value) => describeSetting("pirDelaySeconds", value)),
    ["None", "5 s", "1 min 30 s", "30 min"],
  );
});
