import { mix } from "../lights.js";
import {
  filled,
  HEIGHT,
  HORIZON,
  leaf,
  repeat,
  scaleAt,
  stroked,
  TRAIL,
  verticalGradient,
  WIDTH,
} from "../svg.js";
import { mistBank, sky, sunbeams } from "./atmosphere.js";
import { bulrushes, fern, grass, rock, rows, soil } from "./ground.js";
import { canopy, trunk } from "./trees.js";
import { deepWoods } from "./woodland.js";

const COURSE = `M1010 672C900 690 930 712 700 730C460 748 240 742-20 770V915
  C300 900 640 915 980 890C1300 866 1420 800 1230 745C1120 714 1080 696 1110 672Z`;

const bank = (scene) => (y) =>
  grass(scene, {
    y,
    count: 17,
    height: 44,
    colours: ["#2f5229", "#4c7330", "#7b8f3e"],
  });

function water({ paint, random, mist, glow, sky: zenith }) {
  const ripples = (count) =>
    repeat(count, () => {
      const y = random.between(680, 915);
      return leaf(
        random.between(-80, WIDTH),
        y,
        random.between(40, 190) * scaleAt(y),
        0,
        0.03,
      );
    });
  const deep = mix(paint("#35565a"), zenith, 0.4);
  return `${verticalGradient("water", [0, glow], [0.3, mix(mist, deep, 0.25)], [1, deep])}
    <clipPath id="course"><path d="${COURSE}"/></clipPath>
    ${stroked(paint("#2b241a", 0.25), 14, COURSE, 0.22)}${filled("url(#water)", COURSE)}
    <g clip-path="url(#course)">
      ${filled(paint("#1d3530", 0.2), ripples(260), 0.3)}
      ${filled(mix(glow, "#ffffff", 0.4), ripples(240), 0.5)}
    </g>`;
}

export const stream = {
  animals: ["heron", "otter", "doe", "heron", "fox", "stag"],
  behind: (scene) => [
    sky(scene),
    soil(scene, "#3e5229"),
    deepWoods(scene),
    rows(HORIZON + 55, 900, bank(scene)),
    trunk(scene, 330, 722, 150),
    fern(scene, 420, 730),
    water(scene),
    mistBank(700, 130, 0.4),
    rock(scene, 620, 748, 220),
    rock(scene, 1130, 810, 170),
    rock(scene, 1215, 826, 100),
    rock(scene, 290, 850, 190),
    trunk(scene, 1470, 840, 150),
    rows(902, TRAIL, bank(scene)),
    canopy(scene, { distance: 0.3, downTo: 70, leafSize: 30 }),
    sunbeams(scene),
  ],
  inFront: (scene) => [
    rows(TRAIL, 1080, bank(scene)),
    rock(scene, 1300, 1080, 170),
    bulrushes(scene, 90, 1090),
    bulrushes(scene, 1530, 1100),
    bulrushes(scene, 230, 1200),
    rows(1085, HEIGHT + 40, bank(scene)),
  ],
};
