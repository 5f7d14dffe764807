import { describeBatch, describeLoss, describeWait } from "./fileWords";

test.each([
  [1, 1, "1 file will be erased from the SD card. It is not saved"],
  [3, 0, "3 files will be erased from the SD card. All of them are saved"],
  [3, 1, "3 files will be erased from the SD card. 1 of them is not saved"],
  [
    2500,
    1200,
    "2,500 files will be erased from the SD card. 1,200 of them are not saved",
  ],
])("losing %d files, %d unsaved", (count, unsavedCount, opening) => {
  expect(describeLoss({ count, unsavedCount })).toBe(
    `${opening} on this phone. This cannot be undone.`,
  );
});

test.each([
  [6, 4, "At least 4 of them are not saved on this phone"],
  [6, 0, "They may not be saved on this phone"],
  [1, 0, "It may not be saved on this phone"],
])("losing %d files, at least %d unsaved", (count, unsavedCount, expected) => {
  expect(describeLoss({ count, unsavedCount, isLowerBound: true })).toContain(
    expected,
  );
});

test.each([
  [0, "about 5 s"],
  [56, "about 1 min"],
  [3590, "about 1 h"],
  [5400, "about 1 h 30 min"],
])("%d seconds are %s", (seconds, text) => {
  expect(describeWait(seconds)).toBe(text);
});

test("the closing counts name every file's outcome", () => {
  const { title } = describeBatch({
    phase: "finished",
    total: 38,
    remaining: 0,
    saved: 30,
    failed: [{}, {}],
    cancelled: 6,
  });
  expect(title).toBe("30 saved · 2 failed · 6 cancelled");
});
