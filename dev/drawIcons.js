// Redraws the app's icons and splash in assets/: node dev/drawIcons.js

import { join } from "node:path";
import sharp from "sharp";

const PIXELS = 1024;
const AMBER = "#ffaa00";

const DEFINITIONS = `
  <radialGradient id="dusk" cy="0.46" r="0.68">
    <stop offset="0" stop-color="#4d2c00" />
    <stop offset="0.5" stop-color="#1a0f02" />
    <stop offset="1" stop-color="#000000" />
  </radialGradient>
  <filter id="glow" x="-50%" y="-50%" width="200%" height="200%">
    <feGaussianBlur stdDeviation="4" />
  </filter>`;

const DUSK = `<rect width="96" height="96" fill="url(#dusk)" />`;
const SHUTTER = `<rect x="2" y="2" width="92" height="92" rx="32" fill="none" stroke="${AMBER}" />`;
const SUNSET = `
  <path d="M30 48a18 18 0 0 1 36 0z" fill="${AMBER}" />
  <path d="M21 55h54M32 64h32M42 73h12" stroke="${AMBER}" />`;
const CENTRED_SUNSET = `<g transform="translate(0 -3.5)">${SUNSET}</g>`;

const scaled = (scale, shapes) =>
  `<g transform="translate(48 48) scale(${scale}) translate(-48 -48)">${shapes}</g>`;

const glowing = (shapes) =>
  `<g filter="url(#glow)" opacity="0.5">${shapes}</g>${shapes}`;

// Android crops adaptive icons and the splash to a circle two thirds as wide.
const PICTURES = {
  "icon.png": DUSK + scaled(1.2, glowing(CENTRED_SUNSET)),
  "adaptive-icon.png": scaled(0.8, CENTRED_SUNSET),
  "adaptive-background.png": DUSK,
  "splash.png": scaled(0.6, glowing(SHUTTER) + SUNSET),
};

for (const [name, shapes] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96"
    width="${PIXELS}" height="${PIXELS}" stroke-width="4" stroke-linecap="round">
    <defs>${DEFINITIONS}</defs>${shapes}</svg>`;
  await sharp(Buffer.from(svg)).toFile(
    join(import.meta.dirname, "../assets", name),
  );
}
