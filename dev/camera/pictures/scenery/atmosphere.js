import {
  box,
  filled,
  HEIGHT,
  HORIZON,
  oval,
  path,
  repeat,
  stops,
  verticalGradient,
  WIDTH,
} from "../svg.js";

const WHOLE = box(0, 0, WIDTH, HEIGHT);

const aroundSun = (id, { x, y }, radius, ...list) =>
  `<radialGradient id="${id}" gradientUnits="userSpaceOnUse" cx="${x}" cy="${y}" r="${radius}">
    ${stops(...list)}</radialGradient>`;

export const sky = ({ sky: zenith, mist, glow, sun }) =>
  verticalGradient("sky", [0, zenith], [0.85 * (HORIZON / HEIGHT), mist]) +
  aroundSun("glow", sun, 700, [0.04, glow], [0.25, glow, 0.6], [1, glow, 0]) +
  verticalGradient("mist", [0, mist, 0], [0.75, mist], [1, mist, 0]) +
  `<radialGradient id="patch">${stops([0, glow], [1, glow, 0])}</radialGradient>` +
  filled("url(#sky)", WHOLE) +
  filled("url(#glow)", WHOLE);

export const clouds = ({ random }) =>
  repeat(26, () => {
    const [x, y] = [random.between(0, WIDTH), random.between(60, 400)];
    const wisp = oval(x, y, random.between(160, 420), random.between(12, 38));
    return filled("url(#patch)", wisp, random.between(0.2, 0.5));
  });

export const mistBank = (y, depth, opacity) =>
  filled("url(#mist)", box(0, y - depth * 0.75, WIDTH, depth), opacity);

export function sunbeams({ glow, sun, random, isNight }) {
  if (isNight) return "";
  const beams = repeat(16, () => {
    const x = random.between(-900, WIDTH + 600);
    const beam = path`M${sun.x} ${sun.y}L${x} ${HEIGHT}h${random.between(60, 260)}Z`;
    return filled("url(#beam)", beam, random.between(0.06, 0.17));
  });
  return (
    aroundSun("beam", sun, HEIGHT - sun.y, [0, glow], [1, glow, 0]) + beams
  );
}

/** Darker corners; at night, the edge of the infrared lamp's reach. */
export function vignette({ isNight }) {
  const edge = isNight ? [0.25, 0.92] : [0.5, 0.5];
  const [clearUntil, darkness] = edge;
  return `<radialGradient id="vignette" cy="0.6" r="0.75">
    ${stops([clearUntil, "#000", 0], [1, "#000", darkness])}</radialGradient>
    ${filled("url(#vignette)", WHOLE)}`;
}
