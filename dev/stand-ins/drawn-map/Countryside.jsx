import { use, useId } from "react";
import { ProjectionContext } from "./projection.js";

// One square of land, in metres, that repeats over the whole world.
const SIDE = 360;
const TREE_SPACING = 7.2;

const steps = (spacing) =>
  Array.from({ length: SIDE / spacing }, (_, index) => index * spacing);
const wave = (metres, cycles, phase = 0) =>
  Math.sin((2 * Math.PI * cycles * metres) / SIDE + phase);
const scatter = (x, y) =>
  Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5) % 1;

const streamAt = (x) => 24 * wave(x, 1) + 9 * wave(x, 3, 1) + 3 * wave(x, 8);
const trackAt = (y) => 20 * wave(y, 1, 2) + 6 * wave(y, 4);
const contourAt = (level) => (x) =>
  level +
  16 * wave(x, 1) +
  7 * wave(x, 2, 2 * wave(level, 1)) +
  2 * wave(x + level, 5);

const STREAMS = [90, 270].map((y) => (x) => y + streamAt(x + y));
const TRACKS = [80, 260].map((x) => (y) => x + trackAt(x + y));

const ALONG = [-3, ...steps(3), SIDE, SIDE + 3];
const eastward = (line) => `M${ALONG.map((x) => `${x} ${line(x)}`)}`;
const southward = (line) => `M${ALONG.map((y) => `${line(y)} ${y}`)}`;

function isWooded({ x, y }) {
  const density = wave(x, 2, wave(y, 3)) + wave(y, 2, 2 * wave(x, 1));
  return (
    density + scatter(y, x) > 0.6 &&
    STREAMS.every((stream) => Math.abs(y - stream(x)) > 10) &&
    TRACKS.every((track) => Math.abs(x - track(y)) > 8)
  );
}

function crown({ x, y }) {
  const radius = 2.2 + 2.2 * scatter(x, x + y);
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 0-0.01z`;
}

const TREES = steps(TREE_SPACING)
  .slice(1)
  .flatMap((x, _, all) =>
    all.map((y) => ({
      x: x + 5 * (scatter(x, y) - 0.5),
      y: y + 5 * (scatter(y, -x) - 0.5),
    })),
  )
  .filter(isWooded);
const LEVELS = [-18, ...steps(18), SIDE, SIDE + 18];
const WATER = STREAMS.map(eastward).join("");

const LAND = (
  <g fill="none" strokeLinecap="round" strokeLinejoin="round">
    <rect width={SIDE} height={SIDE} fill="#171c18" />
    <path
      d={LEVELS.map(contourAt).map(eastward).join("")}
      stroke="#2c322a"
      strokeWidth={0.5}
    />
    <path d={TREES.map(crown).join("")} fill="#213527" />
    <path d={WATER} stroke="#182831" strokeWidth={8} />
    <path d={WATER} stroke="#27506a" strokeWidth={3.5} />
    <path
      d={TRACKS.map(southward).join("")}
      stroke="#70654f"
      strokeDasharray="2.5 2.5"
    />
  </g>
);

export default function Countryside(area) {
  const id = useId();
  const { pointOf, pointsPerMetre } = use(ProjectionContext);
  const { x, y } = pointOf({ latitude: 0, longitude: 0 });
  const side = SIDE * pointsPerMetre;

  return (
    <>
      <pattern
        id={id}
        width={SIDE}
        height={SIDE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${x % side} ${y % side}) scale(${pointsPerMetre})`}
      >
        {LAND}
      </pattern>
      <rect {...area} fill={`url(#${id})`} />
    </>
  );
}
