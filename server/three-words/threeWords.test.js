import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import LatLon from "geodesy/latlon-spherical.js";
import { CELL_COUNT, cellAt, centreOfCell } from "./grid.js";
import { centreOfThreeWords, threeWordsFor } from "./index.js";
import { WORDS, wordsFor } from "./words.js";

const degrees = (limit) =>
  fc
    .integer({ min: -limit * 1e6, max: limit * 1e6 })
    .map((micro) => micro / 1e6);
const metresBetween = (a, b) =>
  new LatLon(a.lat, a.lng).distanceTo(new LatLon(b.lat, b.lng));
const forAnyPosition = (latLimit, check) =>
  fc.assert(fc.property(degrees(latLimit), degrees(180), check), {
    seed: 1,
    numRuns: 1000,
  });

// A failure here means that codes people have written down would move.
test("the word list and the codes never change", () => {
  assert.equal(
    hash("sha256", WORDS.join()),
    "ea072867aa6f28d9620e6ff77074ba25fff894cc1631882754e2c76abca10622",
  );
  const fixed = [
    [51.5072, -0.1276, "vanquish.croon.debate"],
    [0, 0, "pristine.expend.headlock"],
    [-33.8568, 151.2153, "limpness.ecosphere.mascot"],
    [69.6492, 18.9553, "framing.prankish.carless"],
    [-54.8019, -68.303, "mama.gratuity.startle"],
    [90, 0, "unlikable.barman.petri"],
    [-90, -180, "mayday.epidermal.yelling"],
    [10, 180, "evacuate.talcum.front"],
  ];
  for (const [lat, lng, code] of fixed) {
    assert.equal(threeWordsFor(lat, lng), code);
  }
});

test("there are enough codes for every cell", () => {
  assert.ok(CELL_COUNT <= WORDS.length ** 3);
});

test("a code leads back to within 25 m of its position", () => {
  forAnyPosition(89.99, (lat, lng) => {
    const code = threeWordsFor(lat, lng);
    const centre = centreOfThreeWords(code);
    assert.ok(metresBetween(centre, { lat, lng }) < 25);
    assert.equal(threeWordsFor(centre.lat, centre.lng), code);
  });
});

test("cells are 32 to 34 m wide at every latitude", () => {
  forAnyPosition(89.99, (lat) => {
    const cell = cellAt(lat, 0);
    const width = metresBetween(centreOfCell(cell), centreOfCell(cell + 1));
    assert.ok(width > 32 && width < 34, `${width} m`);
  });
});

test("neighbouring cells share at most one word", () => {
  forAnyPosition(89.99, (lat, lng) => {
    const cell = cellAt(lat, lng);
    const words = wordsFor(cell);
    for (const neighbour of [cell + 1, cellAt(lat + 0.0003, lng)]) {
      const shared = wordsFor(neighbour).filter((word) => words.includes(word));
      assert.ok(neighbour === cell || shared.length <= 1);
    }
  });
});

test("a code is read in any case and with any separator", () => {
  const code = threeWordsFor(51.5072, -0.1276);
  const typed = ` ${code.toUpperCase().replaceAll(".", ", ")} `;
  assert.deepEqual(centreOfThreeWords(typed), centreOfThreeWords(code));
});

test("words that name no cell give null", () => {
  const beyondTheGrid = wordsFor(CELL_COUNT).join(".");
  for (const code of [
    "",
    "otter.lantern",
    "otter.lantern.xyzzy",
    beyondTheGrid,
  ]) {
    assert.equal(centreOfThreeWords(code), null);
  }
});

test("a position off the globe is refused", () => {
  assert.throws(() => threeWordsFor(90.1, 0), RangeError);
  assert.throws(() => threeWordsFor(0, NaN), RangeError);
});
