import { HEIGHT, HORIZON, repeat, TRAIL, WIDTH } from "../svg.js";
import { mistBank, sky, sunbeams } from "./atmosphere.js";
import { fallenLeaves, fern, grass, rock, rows, soil } from "./ground.js";
import { bush, canopy, trunk } from "./trees.js";

const forestFloor = (scene) => (y) =>
  fallenLeaves(scene, {
    y,
    count: 46,
    colours: ["#33261a", "#7d5428", "#9a7236"],
  }) +
  grass(scene, {
    y,
    count: 8,
    height: 42,
    colours: ["#3d5c28", "#5f7d32", "#84903f"],
  });

function standOfTrees(scene, y, count) {
  const { random } = scene;
  const across = (index) =>
    ((index + random.between(0.1, 0.9)) / count) * WIDTH;
  return repeat(
    count,
    (index) =>
      trunk(
        scene,
        across(index),
        y + random.between(-5, 8),
        random.between(60, 130),
      ) + bush(scene, across(index), y + 10, random.between(120, 260)),
  );
}

/** Rank behind rank of trees, fading into mist. */
export const deepWoods = (scene) =>
  [
    standOfTrees(scene, HORIZON + 8, 24),
    mistBank(HORIZON, 420, 0.8),
    canopy(scene, { distance: 0.72, downTo: 260, leafSize: 22 }),
    standOfTrees(scene, HORIZON + 45, 11),
    mistBank(HORIZON + 40, 260, 0.4),
  ].join("");

export const woodland = {
  animals: ["stag", "doe", "fox", "badger", "hare", "stag"],
  behind: (scene) => [
    sky(scene),
    soil(scene, "#4f4526"),
    deepWoods(scene),
    rows(HORIZON + 55, 740, forestFloor(scene)),
    standOfTrees(scene, 735, 5),
    canopy(scene, { distance: 0.4, downTo: 130, leafSize: 28 }),
    rows(745, TRAIL, forestFloor(scene)),
    trunk(scene, 1290, 850, 125),
    fern(scene, 1190, 865),
    rock(scene, 470, 850, 170),
    fern(scene, 370, 860),
    sunbeams(scene),
  ],
  inFront: (scene) => [
    trunk(scene, 120, 1010, 150),
    rows(TRAIL, HEIGHT + 30, forestFloor(scene)),
    canopy(scene, { distance: 0, downTo: 10, leafSize: 38 }),
    fern(scene, 190, 1170),
    fern(scene, 1540, 1080),
    fern(scene, 1380, 1230),
  ],
};
