import { SIZES } from "./sizes.js";

/** Scenes are drawn in a photo's pixels, whatever size they are rendered at. */
export const { width: WIDTH, height: HEIGHT } = SIZES.photo;
export const HORIZON = 620;
/** The line along which animals walk. What grows below it is drawn over them. */
export const TRAIL = 940;

/** How large a thing standing at height `y` looks: 0 at the horizon, 1 on the trail. */
export const scaleAt = (y) => (y - HORIZON) / (TRAIL - HORIZON);
export const distanceAt = (y) => 0.8 * Math.max(0, 1 - scaleAt(y)) ** 1.3;

export const repeat = (count, draw) =>
  Array.from({ length: Math.round(count) }, (_, index) => draw(index)).join("");

/** A template tag that rounds numbers, since scenes hold tens of thousands. */
export const path = (texts, ...numbers) =>
  String.raw(texts, ...numbers.map((number) => Math.round(number * 10) / 10));

export const filled = (colour, outline, opacity = 1) =>
  `<path d="${outline}" fill="${colour}" fill-opacity="${opacity}"/>`;

export const stroked = (colour, width, line, opacity = 1) =>
  `<path d="${line}" fill="none" stroke="${colour}" stroke-width="${width}"
    stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const oval = (x, y, rx, ry = rx) =>
  path`M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;

export const box = (x, y, width, height) =>
  path`M${x} ${y}h${width}v${height}h${-width}Z`;

/** A pointed leaf that starts at a point and heads off at `angle` radians. */
export function leaf(x, y, length, angle, plumpness = 0.45) {
  const [dx, dy] = [Math.cos(angle) * length, Math.sin(angle) * length];
  const [sideX, sideY] = [-dy * plumpness, dx * plumpness];
  const out = path`M${x} ${y}q${dx / 2 + sideX} ${dy / 2 + sideY} ${dx} ${dy}`;
  return out + path`q${-dx / 2 - sideX} ${-dy / 2 - sideY} ${-dx} ${-dy}`;
}

/** Gradient stops, each `[offset, colour, opacity?]`. */
export const stops = (...list) =>
  list
    .map(
      ([offset, colour, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`,
    )
    .join("");

export const verticalGradient = (id, ...list) =>
  `<linearGradient id="${id}" x2="0" y2="1">${stops(...list)}</linearGradient>`;

/** An SVG file of the given size that shows `[x, y, width, height]` of a drawing. */
export const svgFile = (
  { width, height },
  drawing,
  view = [0, 0, WIDTH, HEIGHT],
) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="${view.join(" ")}">${drawing}</svg>`,
  );
