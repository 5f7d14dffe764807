import { mix } from "../lights.js";
import { filled, oval, stops, stroked } from "../svg.js";
import { doe, stag } from "./deer.js";
import { hare, hedgehog, heron } from "./foragers.js";
import { badger, fox, otter } from "./hunters.js";

/**
 * Each faces right and stands on y = 0; `scale` turns its units into a photo's
 * pixels. A part is `[colour, outline]`, or `[colour, line, width]`.
 */
const ANIMALS = { badger, doe, fox, hare, hedgehog, heron, otter, stag };

/** `[x, y, width, height]` around the feet, in a photo's pixels, that holds any of them. */
export const ANIMAL_BOUNDS = [-360, -610, 720, 640];

const SWING_DEGREES = 15;

function coatGradient(
  id,
  { coat, feet = mix(coat, "#000000", 0.5), legs },
  shade,
) {
  const [, hipY] = legs[0].hip;
  const back = mix(coat, "#ffe9c4", 0.16);
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x2="0" y2="${hipY * 1.4}">
    ${stops([0.2, shade(feet)], [0.68, shade(coat)], [1, shade(back)])}</linearGradient>`;
}

const legsOf = ({ legs }, gradient, swing) =>
  legs
    .map(({ hip, outline }, index) => {
      const degrees = SWING_DEGREES * swing * (-1) ** index;
      return `<g transform="rotate(${degrees} ${hip})">${filled(`url(#${gradient})`, outline)}</g>`;
    })
    .join("");

function partOf([colour, outline, width], paint) {
  if (colour === "coat") return filled("url(#coat)", outline);
  return width
    ? stroked(paint(colour), width, outline)
    : filled(paint(colour), outline);
}

function eyeOf({ eye: [x, y, radius] }, isNight) {
  const eye = oval(x, y, radius);
  if (isNight)
    return filled("#fff", oval(x, y, radius * 2.2), 0.35) + filled("#fff", eye);
  return (
    filled("#120d0a", eye) +
    filled("#fff", oval(x + radius / 3, y - radius / 3, radius / 3), 0.8)
  );
}

/** An animal in mid-step, with its shadow. `stride` runs from 0 to 1; `facing` is 1 or -1. */
export function drawAnimal({ name, facing, stride }, { paint, isNight }) {
  const animal = ANIMALS[name];
  const swing = Math.sin(2 * Math.PI * stride);
  const inShadow = (colour) => paint(mix(colour, "#000000", 0.35));
  return `${coatGradient("coat", animal, paint)}${coatGradient("far", animal, inShadow)}
    <radialGradient id="shadow">${stops([0, "#000", 0.55], [1, "#000", 0])}</radialGradient>
    ${filled("url(#shadow)", oval(0, 0, 250, 28))}
    <g transform="scale(${animal.scale * facing} ${animal.scale})">
      ${legsOf(animal, "far", -swing)}${legsOf(animal, "coat", swing)}
      ${animal.parts.map((part) => partOf(part, paint)).join("")}
      ${eyeOf(animal, isNight)}
    </g>`;
}
