import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  coordinatesForm,
  formatCoordinates,
  placementForm,
} from "./coordinates.js";

const LONDON = { lat: 51.5072, lng: -0.1276 };

function assertReads([latitude, longitude], expected, tolerance = 1e-9) {
  const { lat, lng } = coordinatesForm.parse({ latitude, longitude });
  const miss = Math.hypot(lat - expected.lat, lng - expected.lng);
  assert.ok(miss <= tolerance, `${latitude} | ${longitude}: ${lat}, ${lng}`);
}

test("every spelling of a position gives that position", () => {
  const spellings = [
    ["51.5072", "-0.1276"],
    ["  +51.5072\t", "-.1276\r\n"],
    ["51,5072", "-0,1276"],
    ["５１．５０７２", "－０．１２７６"],
    ["51.5072", "−0.1276"],
    ["51.5072,", "– 0.1276"],
    ["\u202a51.5072\u202c", "\u200e-0.1276"],
    ["51.5072° N", "0.1276° W"],
    ["n51,5072º", "0,1276 west"],
    ["51.5072 deg North", "W 000.1276"],
    ["51° 30.432′ N", "0° 7.656′ W"],
    ["51 30,432", "-0 7,656"],
    ["51°30’25.92”N", "0°07'39.36''W"],
    ["51:30:25.92", "-0:07:39.36"],
  ];
  for (const fields of spellings) assertReads(fields, LONDON);
});

test("either field may hold the pair", () => {
  const pairs = [
    "51.5072, -0.1276",
    "[51.5072,-0.1276]",
    "(51.5072, −0.1276)",
    "51.5072\t-0.1276",
    "51,5072; -0,1276",
    "51,5072, -0,1276",
    "51,5072,-0,1276",
    "51.5072° N, 0.1276° W",
    "0.1276° W 51.5072° N",
    "N 51° 30.432 W 000° 07.656",
    `51°30'25.92"N0°07'39.36"W`,
  ];
  for (const pair of pairs) {
    assertReads([pair, ""], LONDON);
    assertReads(["", pair], LONDON);
    assertReads([pair, pair], LONDON);
  }
});

test("the poles, the date line and zero are positions", () => {
  assertReads(["90 S", "180"], { lat: -90, lng: 180 });
  assert.deepEqual(coordinatesForm.parse({ latitude: "-0", longitude: "0W" }), {
    lat: 0,
    lng: 0,
  });
});

test("a refusal names its cause beside the field", () => {
  const cases = [
    ["", "3", "latitude", /Enter the latitude/],
    ["51,5", " ", "longitude", /Enter the longitude/],
    ["90.1", "3", "latitude", /between -90 and 90/],
    ["51", "-180.1", "longitude", /between -180 and 180/],
    ["151.2, -33.8", "", "latitude", /between -90 and 90/],
    ["51° 60′", "3", "latitude", /less than 60/],
    ["51 5072", "3", "latitude", /less than 60/],
    ["0.1276 W", "3", "latitude", /N or S, not W/],
    ["51", "-0.1276 W", "longitude", /minus sign or W, not both/],
    ["51,5,3", "", "latitude", /not clear where the latitude ends/],
    ["51 30 0 7", "", "latitude", /not clear where the latitude ends/],
    ["51.5, 3", "4", "longitude", /different longitude/],
    ["51.30.26", "3", "latitude", /such as 51.5072/],
    [`51°26"`, "3", "latitude", /such as 51.5072/],
    ["51", "(0,1276)", "longitude", /such as -0.1276/],
    ["51.5072,(0.1276)", "", "latitude", /such as 51.5072/],
    ["51", "by the oak", "longitude", /such as -0.1276/],
    ["1 ".repeat(50_000), "3", "latitude", /such as 51.5072/],
  ];
  for (const [latitude, longitude, field, cause] of cases) {
    const { error } = coordinatesForm.safeParse({ latitude, longitude });
    assert.deepEqual(
      error?.issues.map((issue) => issue.path),
      [[field]],
      `${latitude} | ${longitude}`,
    );
    assert.match(error.issues[0].message, cause);
  }
});

test("shown coordinates can be pasted back", () => {
  const degrees = (limit) =>
    fc.double({ min: -limit, max: limit, noNaN: true });
  const positions = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(
    fc.property(positions, (position) => {
      assertReads([formatCoordinates(position), ""], position, 1e-5);
    }),
    { seed: 1 },
  );
});

test("any text gives a position on the globe or a message", () => {
  const text = fc.string({ unit: fc.constantFrom(..."0159 .,-°'\"NWe\n") });
  fc.assert(
    fc.property(text, text, (latitude, longitude) => {
      const { data } = coordinatesForm.safeParse({ latitude, longitude });
      return !data || (Math.abs(data.lat) <= 90 && Math.abs(data.lng) <= 180);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("a placement is at the pin unless coordinates were typed", () => {
  const pin = { ...LONDON, accuracyM: 8 };
  const blank = { latitude: " ", longitude: "", notes: "oak" };

  assert.deepEqual(placementForm(pin).parse(blank), { ...pin, notes: "oak" });
  assert.deepEqual(placementForm(pin).parse({ ...blank, latitude: "1.5, 2" }), {
    lat: 1.5,
    lng: 2,
    notes: "oak",
  });
  assert.throws(
    () => placementForm(pin).parse({ ...blank, latitude: "1.5" }),
    /Enter the longitude/,
  );
  assert.throws(() => placementForm(null).parse(blank), /Enter the latitude/);
});
