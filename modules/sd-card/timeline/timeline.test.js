import fc from "fast-check";
import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  countByHour,
  coverageOf,
  filterByHour,
  filterByKind,
  groupByDay,
  groupByVisit,
  keepPlace,
  layOutDays,
  select,
  selectedAmong,
  sizeOf,
  todayAtCamera,
  toggle,
} from "./index.js";

/** Files in card order, the newest first. */
const takenAt = (...times) =>
  times.map((time, index) => ({
    key: `${index} ${time}`,
    type: index % 2 ? "video" : "photo",
    sizeBytes: 1000,
    takenAt: time,
    takenMs: Date.parse(time),
  }));

const daysOf = (files) =>
  groupByDay(files).map((day) => [day.date, day.files.length]);

describe("days", () => {
  test("follow the camera's wall clock, not the instant", () => {
    const files = takenAt(
      "2027-01-08T00:10:00+13:00",
      "2027-01-07T23:50:00+13:00",
      "2027-01-07T00:10:00+13:00",
    );
    assert.deepEqual(daysOf(files), [
      ["2027-01-08", 1],
      ["2027-01-07", 2],
    ]);
    const noonInLondon = Date.parse("2027-01-07T12:00:00Z");
    assert.equal(todayAtCamera(files[0], noonInLondon), "2027-01-08");
  });

  test("put files from a reset clock on top, apart from an earlier reset", () => {
    const files = takenAt(
      "1970-01-01T00:05:00+00:00",
      "2027-01-07T06:00:00+01:00",
      "1970-01-01T00:09:00+00:00",
    );
    assert.deepEqual(daysOf(files), [
      ["1970-01-01", 1],
      ["2027-01-07", 1],
      ["1970-01-01", 1],
    ]);
  });

  test("appear once, in date order, when the clock was put back over midnight", () => {
    const files = takenAt(
      "2027-01-06T23:40:00+01:00",
      "2027-01-07T00:20:00+01:00",
      "2027-01-06T23:10:00+01:00",
    );
    assert.deepEqual(daysOf(files), [
      ["2027-01-07", 1],
      ["2027-01-06", 2],
    ]);
  });
});

describe("visits", () => {
  const visitSizes = (...times) =>
    groupByVisit(takenAt(...times)).map((visit) => visit.length);

  test("fold triggers less than two minutes apart, also within one second", () => {
    const sizes = visitSizes(
      "2027-01-07T06:03:59+01:00",
      "2027-01-07T06:02:00+01:00",
      "2027-01-07T06:02:00+01:00",
      "2027-01-07T06:00:00+01:00",
    );
    assert.deepEqual(sizes, [3, 1]);
  });

  test("go by real time when the clocks go back", () => {
    const sizes = visitSizes(
      "2026-10-25T02:00:30+01:00",
      "2026-10-25T02:59:30+02:00",
      "2026-10-25T02:00:00+02:00",
    );
    assert.deepEqual(sizes, [2, 1]);
  });
});

describe("filters and selection", () => {
  const files = takenAt(
    "1970-01-01T06:30:00+00:00",
    "2027-01-07T18:00:00+01:00",
    "2027-01-07T06:59:59+01:00",
    "2026-07-07T06:00:00+02:00",
  );

  test("keep photos, videos or what is not saved", () => {
    const isSaved = (file) => file !== files[3];
    assert.deepEqual(filterByKind(files, "photo"), [files[0], files[2]]);
    assert.deepEqual(filterByKind(files, "video"), [files[1], files[3]]);
    assert.deepEqual(filterByKind(files, "unsaved", isSaved), [files[3]]);
  });

  test("give each hour as many files as its bar counts", () => {
    const counts = countByHour(files);
    assert.deepEqual([counts[6], counts[18]], [2, 1]);
    counts.forEach((count, hour) => {
      assert.equal(filterByHour(files, hour).length, count);
    });
  });

  test("complete a partly selected group before letting go of it", () => {
    const some = toggle(new Set(), [files[1]]);
    assert.equal(coverageOf(some, files), "mixed");
    const all = toggle(some, files);
    assert.equal(sizeOf(selectedAmong(all, files)), 4000);
    assert.equal(coverageOf(toggle(all, files), files), false);
  });

  test("leave out files that came after Select all, or are hidden", () => {
    const selection = select(new Set(), files.slice(1));
    const photos = filterByKind(files, "photo");
    assert.deepEqual(selectedAmong(selection, photos), [files[2]]);
  });
});

describe("layout", () => {
  const METRICS = { columns: 3, headingHeight: 44, rowHeight: 100 };

  function spacedBy(gapsInMinutes) {
    let ms = Date.parse("2027-01-07T12:00:00Z");
    const times = gapsInMinutes.map((gap) => new Date((ms -= gap * 60_000)));
    return takenAt(...times.map((time) => time.toISOString()));
  }

  test("shows every file once, and finds each again by its position", () => {
    const gaps = fc.array(fc.constantFrom(0, 1, 5, 900), {
      minLength: 1,
      size: "medium",
    });
    const shape = fc.record({
      columns: fc.integer({ min: 2, max: 7 }),
      byVisit: fc.boolean(),
    });
    const holds = fc.property(gaps.map(spacedBy), shape, (files, options) => {
      const layout = layOutDays(groupByDay(files), { ...METRICS, ...options });
      const tiles = [];
      for (let y = 0; y < layout.height;) {
        const row = layout.row(layout.rowIndexAt(y));
        assert.equal(row.top, y);
        for (const [column, tile] of (row.tiles ?? []).entries()) {
          assert.equal(layout.tileIndexAt(column, y + 99), tiles.length);
          assert.equal(layout.topOf(tile.at(-1)), y);
          tiles.push(tile);
        }
        y += row.tiles ? METRICS.rowHeight : METRICS.headingHeight;
      }
      assert.deepEqual(tiles.flat(), files);

      const middle = Math.floor(tiles.length / 2);
      const lowerHalf = layout.filesBetween(tiles.length - 1, middle);
      assert.deepEqual(lowerHalf, tiles.slice(middle).flat());
      assert.deepEqual(layout.filesBetween(middle, middle), tiles[middle]);
    });
    fc.assert(holds, { seed: 4 });
  });

  test("keeps the same row in view when captures arrive above it", () => {
    const files = spacedBy(new Array(30).fill(5));
    const before = layOutDays(groupByDay(files.slice(6)), METRICS);
    const after = layOutDays(groupByDay(files), METRICS);
    assert.equal(keepPlace(250, before, after), 450);
    assert.equal(keepPlace(450, after, before), 250);
    assert.equal(keepPlace(0, before, after), 0);
  });
});
