import { hostUtcOffsetMinutes, wallClock } from "../firmware/clock.js";

const MINUTE_MS = 60_000;
const CLIP_SECONDS = [5, 10, 10, 20];
const FILES_PER_VISIT = [1, 1, 1, 2, 2, 3, 3, 5];

// prettier-ignore
const CHANCE_OF_A_VISIT_BY_HOUR = [
  0.15, 0.12, 0.12, 0.15, 0.25, 0.55, 0.85, 0.7, 0.4, 0.25, 0.2, 0.15,
  0.15, 0.15, 0.2, 0.25, 0.35, 0.6, 0.9, 1, 0.6, 0.35, 0.25, 0.2,
];

function previousVisitMs(beforeMs, utcOffsetMinutes, random) {
  const ms = beforeMs - random.integer(4 * MINUTE_MS, 50 * MINUTE_MS);
  const hour = wallClock(ms, utcOffsetMinutes).getUTCHours();
  return random.chance(CHANCE_OF_A_VISIT_BY_HOUR[hour])
    ? ms
    : previousVisitMs(ms, utcOffsetMinutes, random);
}

/** Specs of `files` files, oldest first: visits up to `endMs`, most at dawn and dusk. */
export function inventHistory(
  { files, endMs, fileBytes, videoShare = 0.1 },
  random,
) {
  const utcOffsetMinutes = hostUtcOffsetMinutes();
  const specs = [];
  let takenAtMs = endMs;

  while (specs.length < files) {
    takenAtMs = previousVisitMs(takenAtMs, utcOffsetMinutes, random);
    const visit = random.seed();
    const count = Math.min(random.pick(FILES_PER_VISIT), files - specs.length);
    for (let step = count; step > 0; step -= 1) {
      const spec = {
        takenAtMs,
        utcOffsetMinutes,
        visit,
        progress: step / (count + 1),
      };
      // Videos come at even steps, so that a card of a few files holds only photos.
      if (
        Math.floor((specs.length + 1) * videoShare) >
        specs.length * videoShare
      ) {
        Object.assign(spec, {
          type: "video",
          seconds: random.pick(CLIP_SECONDS),
        });
      }
      if (fileBytes !== undefined) spec.size = fileBytes;
      specs.push(spec);
      takenAtMs -= random.integer(20_000, 45_000);
    }
  }
  return specs.reverse();
}
