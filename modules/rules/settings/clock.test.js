import assert from "node:assert/strict";
import { test } from "node:test";
import { judgeClock } from "./clock.js";

const PHONE_ZONE = 120;
const HOUR_MS = 3_600_000;

const CASES = [
  ["was just set", -900, PHONE_ZONE, false, /matches this phone/],
  ["has drifted a little", 42_000, PHONE_ZONE, false, /42 seconds fast/],
  ["is two minutes out", -120_000, PHONE_ZONE, false, /2 minutes slow/],
  ["is further out", -121_000, PHONE_ZONE, true, /2 minutes slow/],
  ["missed the switch to summer time", 0, 60, true, /1 hour slow/],
  ["shows the right time in the wrong zone", HOUR_MS, 60, true, /time zone/],
  ["went back to 1970", -1.8e12, 0, true, /lost the date/],
];

for (const [story, clockOffsetMs, utcOffsetMinutes, isOut, words] of CASES) {
  test(`a clock that ${story}`, () => {
    const verdict = judgeClock({ clockOffsetMs, utcOffsetMinutes }, PHONE_ZONE);
    assert.equal(verdict.isOut, isOut);
    assert.match(verdict.message, words);
  });
}
