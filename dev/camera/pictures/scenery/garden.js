import { mix } from "../lights.js";
import {
  box,
  distanceAt,
  filled,
  HEIGHT,
  oval,
  path,
  repeat,
  stroked,
  TRAIL,
  WIDTH,
} from "../svg.js";
import { clouds, sky } from "./atmosphere.js";
import { blossoms, fallenLeaves, fern, grass, rows, soil } from "./ground.js";
import { bush, oak } from "./trees.js";

const FENCE_Y = 745;
const BOARD_WIDTH = 40;

const lawn = (scene) => (y) =>
  grass(scene, {
    y,
    count: 24,
    height: 24,
    colours: ["#3c632b", "#557f33", "#78963f"],
  }) +
  fallenLeaves(scene, { y, count: 2, colours: ["#b08334"] }) +
  blossoms(scene, { y, count: 2, height: 14, colours: ["#eeeadc"] });

function boardFence({ paint, random }) {
  const shade = (colour) => paint(colour, distanceAt(FENCE_Y));
  const boards = repeat(WIDTH / BOARD_WIDTH, (index) => {
    const colour = shade(mix("#5d4833", "#8a7052", random.between(0, 1)));
    return filled(
      colour,
      path`M${index * BOARD_WIDTH} ${FENCE_Y}v${random.between(-246, -238)}l18 -16l18 16V${FENCE_Y}Z`,
    );
  });
  return filled(shade("#2b2118"), box(0, 550, WIDTH, FENCE_Y - 550)) + boards;
}

function shed({ paint, glow }) {
  const shade = (colour) => paint(colour, 0.25);
  const planks = repeat(
    13,
    (index) => path`M1210 ${440 + index * 27}H${WIDTH}`,
  );
  const window = box(1290, 490, 130, 120);
  return [
    filled(shade("#3f5d58"), "M1210 790V420L1440 290L1670 420V790Z"),
    stroked(shade("#273c3a"), 3, planks),
    stroked(shade("#2a2522"), 24, "M1180 432L1440 284L1700 432"),
    filled(glow, window, 0.85),
    stroked(shade("#c9c4b0"), 8, `${window}M1355 490v120M1290 550h130`),
  ].join("");
}

function birdBath({ paint, mist }) {
  const stand =
    "M350 872q36-14 34-70q0-40-6-62q-62-8-74-40h192q-12 32-74 40q-6 22-6 62q-2 56 34 70Z";
  return [
    filled("#000", oval(400, 872, 76, 10), 0.25),
    filled(paint("#7f7f74", 0.1), stand),
    filled(paint("#a5a496", 0.1), oval(400, 700, 98, 15)),
    filled(mist, oval(400, 700, 82, 9)),
  ].join("");
}

const flowerBed = (scene) =>
  repeat(10, (index) =>
    bush(scene, index * 135, 785, scene.random.between(150, 270)),
  ) +
  repeat(4, (tier) =>
    blossoms(scene, {
      y: 860,
      count: 9,
      height: 130 + tier * 22,
      colours: ["#d9799b", "#efe6cf", "#9a83d0"],
    }),
  );

export const garden = {
  animals: ["hedgehog", "fox", "badger", "hedgehog", "hare", "fox"],
  behind: (scene) => [
    sky(scene),
    clouds(scene),
    soil(scene, "#496c2f"),
    oak(scene, 1050, 640, 400),
    oak(scene, 720, 625, 290),
    oak(scene, 170, 725, 700),
    boardFence(scene),
    shed(scene),
    rows(FENCE_Y + 42, 870, lawn(scene)),
    bush(scene, 1400, 800, 200),
    bush(scene, 1560, 805, 260),
    flowerBed(scene),
    birdBath(scene),
    rows(872, TRAIL, lawn(scene)),
  ],
  inFront: (scene) => [
    rows(TRAIL, HEIGHT + 30, lawn(scene)),
    fern(scene, 40, 1190),
    bush(scene, 1590, 1240, 130),
  ],
};
