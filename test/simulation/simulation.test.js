import assert from "node:assert/strict";
import { test } from "node:test";
import { runSeeds } from "./runSeeds.js";

test("phones and servers converge through lost requests, kills and wrong clocks", async () => {
  const { totals, failures } = await runSeeds({ count: 6 });

  assert.deepEqual(failures, []);
  for (const [name, count] of Object.entries(totals)) {
    assert.ok(count > 0, `The run had no ${name}`);
  }
});

for (const without of ["lock", "receipts"]) {
  test(`the simulation fails on a server without its ${without}`, async () => {
    const { failures } = await runSeeds({
      count: 100,
      without,
      stopAtFailure: true,
    });

    assert.equal(failures[0]?.error.code, "ERR_ASSERTION");
  });
}
