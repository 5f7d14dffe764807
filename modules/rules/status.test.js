import assert from "node:assert/strict";
import { test } from "node:test";
import { isBatteryLow, isStorageNearlyFull, storagePercent } from "./status.js";

const card = (sdUsedMb) => ({ sdUsedMb, sdTotalMb: 1000 });

test("storage warns once the bar reads 90%", () => {
  assert.deepEqual([894, 895].map(card).map(storagePercent), [89, 90]);
  assert.deepEqual([894, 895].map(card).map(isStorageNearlyFull), [
    false,
    true,
  ]);
});

test("the battery warns from 15% down", () => {
  const warnings = [16, 15, 0].map((batteryPct) =>
    isBatteryLow({ batteryPct }),
  );
  assert.deepEqual(warnings, [false, true, true]);
});

test("no card and no status raise no warning", () => {
  assert.equal(storagePercent({ sdUsedMb: 0, sdTotalMb: 0 }), 0);
  assert.equal(isStorageNearlyFull(null) || isBatteryLow(null), false);
});
