import {
  distanceAt,
  HEIGHT,
  HORIZON,
  path,
  repeat,
  stroked,
  TRAIL,
  WIDTH,
} from "../svg.js";
import { clouds, mistBank, sky } from "./atmosphere.js";
import { blossoms, grass, rows, soil } from "./ground.js";
import { bush, oak, woodedHill } from "./trees.js";

const FENCE_Y = 780;

const hay = (scene, height) => (y) =>
  grass(scene, {
    y,
    height,
    count: 14,
    colours: ["#48632c", "#6f8737", "#9c9a4a", "#bfae62"],
  }) +
  blossoms(scene, {
    y,
    height,
    count: 3,
    colours: ["#f0ead8", "#e6bd3a", "#c8452f"],
  });

function wireFence({ paint, random }) {
  const colour = paint("#3b3026", distanceAt(FENCE_Y));
  const posts = repeat(
    9,
    (index) =>
      path`M${60 + index * 190} ${FENCE_Y}l${random.between(-7, 7)} -112`,
  );
  const wires = repeat(
    3,
    (index) => path`M0 ${FENCE_Y - 42 - index * 28}q${WIDTH / 2} 9 ${WIDTH} 0`,
  );
  return stroked(colour, 11, posts) + stroked(colour, 1.5, wires, 0.7);
}

export const meadow = {
  animals: ["hare", "doe", "fox", "stag", "hare", "badger"],
  behind: (scene) => [
    sky(scene),
    clouds(scene),
    soil(scene, "#66753a"),
    woodedHill(scene, { height: 150, distance: 0.88 }),
    woodedHill(scene, { height: 80, distance: 0.74 }),
    woodedHill(scene, { height: 14, distance: 0.6 }),
    mistBank(HORIZON + 12, 110, 0.65),
    oak(scene, 1370, 665, 210),
    rows(HORIZON + 30, 745, hay(scene, 60)),
    oak(scene, 380, 745, 600),
    bush(scene, 1530, 765, 340),
    wireFence(scene),
    rows(748, TRAIL, hay(scene, 62)),
  ],
  inFront: (scene) => [
    rows(TRAIL, 1040, hay(scene, 46)),
    rows(1040, HEIGHT + 80, hay(scene, 85)),
  ],
};
