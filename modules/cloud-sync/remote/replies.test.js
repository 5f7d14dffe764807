import assert from "node:assert/strict";
import { test } from "node:test";
import { parsePage } from "./replies.js";

const createPage = (siteColumns) => ({
  cursor: "1.0.1.nonce",
  more: false,
  reset: null,
  changes: { site: siteColumns },
  tombstones: {},
});

test("parsePage converts columns to rows", () => {
  const page = createPage({ id: ["a", "b"], name: ["Fen", null] });

  assert.deepEqual(parsePage(page).changes.site, [
    { id: "a", name: "Fen" },
    { id: "b", name: null },
  ]);
});

const MALFORMED_COLUMNS = {
  "a missing id column": { name: ["Fen"] },
  "an id that is not a string": { id: [1] },
  "a column that is not an array": { id: ["a"], name: null },
  "columns of different lengths": { id: ["a", "b"], name: ["Fen"] },
};

for (const [description, columns] of Object.entries(MALFORMED_COLUMNS)) {
  test(`parsePage rejects ${description}`, () => {
    assert.throws(() => parsePage(createPage(columns)), {
      code: "unavailable",
    });
  });
}
