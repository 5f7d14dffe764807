import assert from "node:assert/strict";
import { test } from "node:test";
import { pageResults } from "./fileReplies.js";

const pageOf = (ids, fields) => ({
  entries: ids.map((_fileId) => ({
    _fileId,
    _fileType: "image",
    size: 1,
    ...fields,
  })),
  totalEntries: 9,
  _storageID: "9f2c",
  _fileCount: 9,
  _newestFileId: 9,
});

test("a file with no name, size in pixels or possible date is still listed", () => {
  const page = pageOf([1], {
    width: 0,
    dateTimeZone: "2027:02:31 25:00:00+00:00",
  });

  const [{ name, width, takenAt }] = pageResults(0).parse(page).entries;

  assert.deepEqual(
    [name, width, takenAt],
    ["Unnamed", null, "1970-01-01T00:00:00+00:00"],
  );
});

test("a page that would keep a listing from ending is refused", () => {
  const isTaken = (ids) => pageResults(2, 8).safeParse(pageOf(ids)).success;

  assert.deepEqual([[7, 3], [8, 3], [7, 2], [3, 7], []].map(isTaken), [
    true,
    false,
    false,
    false,
    false,
  ]);
});

test("a card's identity cannot lead out of the app's folder", () => {
  const page = { ...pageOf([1]), _storageID: "../x" };

  assert.equal(pageResults(0).safeParse(page).success, false);
});
