import {
  distanceAt,
  filled,
  HORIZON,
  leaf,
  oval,
  path,
  repeat,
  scaleAt,
  stroked,
  WIDTH,
} from "../svg.js";

const LEAF_COLOURS = ["#1f3d22", "#31582a", "#4d7530", "#7a963c"];
const BARK = { dark: "#241c16", middle: "#45372a", light: "#7a6850" };

/** A mass of leaves, lighter towards its top. */
function foliage({ paint, random }, { x, y, radius, distance, leafSize }) {
  const perColour = Math.min(170, 2.4 * (radius / leafSize) ** 2);
  return LEAF_COLOURS.map((colour, layer) => {
    const leaves = repeat(perColour * (1 - layer * 0.2), () => {
      const angle = random.between(0, 2 * Math.PI);
      const reach = radius * Math.sqrt(random.between(0, 1 - layer * 0.14));
      const leafY = y + 0.62 * reach * Math.sin(angle) - layer * radius * 0.07;
      return leaf(
        x + reach * Math.cos(angle),
        leafY,
        leafSize,
        random.between(0, Math.PI),
        0.55,
      );
    });
    return filled(paint(colour, distance), leaves);
  }).join("");
}

export function bush(scene, x, y, width) {
  const radius = width * scaleAt(y);
  const distance = distanceAt(y);
  const centre = y - radius * 0.45;
  const heart = oval(x, centre, radius * 0.85, radius * 0.5);
  return (
    filled(scene.paint("#1b331e", distance), heart) +
    foliage(scene, { x, y: centre, radius, distance, leafSize: radius / 6.5 })
  );
}

/** A limb that forks until it is a twig. */
function limb(random, { x, y, angle, length, width }) {
  const [endX, endY] = [
    x + Math.cos(angle) * length,
    y + Math.sin(angle) * length,
  ];
  const bend = random.between(-0.15, 0.15) * length;
  const line = path`M${x} ${y}Q${(x + endX) / 2 + bend} ${(y + endY) / 2 + bend} ${endX} ${endY}`;
  const forks = repeat(width > 3 ? 2 : 0, (side) =>
    limb(random, {
      x: endX,
      y: endY,
      angle: angle + (side - 0.5) * random.between(0.4, 1.3),
      length: length * random.between(0.6, 0.8),
      width: width * 0.56,
    }),
  );
  return stroked("currentColor", width, line) + forks;
}

/** A forest tree, whose crown is above the picture. */
export function trunk({ paint, random }, x, y, girth) {
  const shade = (colour) => paint(colour, distanceAt(y));
  const half = (girth * (0.1 + scaleAt(y))) / 2;
  const outline = path`M${-half * 2} 0Q${-half} ${-half * 0.5} ${-half} ${-half * 3}L${-half * 0.7} ${-y}H${half * 0.7}L${half} ${-half * 3}Q${half} ${-half * 0.5} ${half * 2} 0Q0 ${half * 0.4} ${-half * 2} 0`;
  const furrows = (from, to) =>
    repeat(half * 2.5, () => {
      const start = path`M${random.between(from, to) * half} ${-random.between(0, y)}`;
      return (
        start +
        path`q${random.between(-4, 4)} ${-half * 0.6} 0 ${-half * random.between(0.8, 2)}`
      );
    });
  const limbs = repeat(3, (index) =>
    limb(random, {
      x: 0,
      y: -y * random.between(0.5, 0.95),
      angle: -Math.PI / 2 + (-1) ** index * random.between(0.6, 1.1),
      length: 60 + half * 2.4,
      width: half * 0.42,
    }),
  );
  return `<g color="${shade(BARK.middle)}" transform="translate(${x} ${y}) skewX(${random.between(-3.5, 3.5)})">
    ${limbs}${filled("currentColor", outline)}
    ${stroked(shade(BARK.dark), 1 + half / 12, furrows(-0.75, 0.4), 0.55)}
    ${stroked(shade(BARK.light), 1 + half / 18, furrows(0, 0.72), 0.35)}</g>`;
}

/** A tree in the open, crown and all. */
export function oak(scene, x, y, height) {
  const { paint, random } = scene;
  const distance = distanceAt(y);
  const wood = limb(random, {
    x,
    y,
    angle: -Math.PI / 2,
    length: height * 0.27,
    width: height * 0.085,
  });
  const crown = repeat(22, (index) => {
    const angle = Math.PI * (0.95 + ((index * 0.42) % 1.1));
    const reach = height * random.between(0.1, 0.44);
    return foliage(scene, {
      x: x + Math.cos(angle) * reach * 1.1,
      y: y - height * 0.46 + Math.sin(angle) * reach,
      radius: height * 0.18,
      leafSize: height * 0.034,
      distance,
    });
  });
  return `<g color="${paint(BARK.dark, distance)}">${wood}</g>${crown}`;
}

/** A far hill with woods along its top. */
export function woodedHill({ paint, random }, { height, distance }) {
  const phase = random.between(0, 6);
  const topAt = (x) =>
    HORIZON - height * (0.65 + 0.35 * Math.sin(phase + x / 310));
  const skyline = repeat(
    WIDTH / 20 + 1,
    (step) => path`L${step * 20} ${topAt(step * 20)}`,
  );
  const crowns = repeat(420, () => {
    const x = random.between(0, WIDTH);
    const size =
      (1.1 - distance) *
      42 *
      Math.max(0.1, Math.sin(phase * 3 + x / 130) + 0.4);
    return oval(
      x,
      topAt(x) - random.between(0, size * 1.4),
      size * random.between(0.4, 0.9),
    );
  });
  const colour = paint("#2c4c3a", distance);
  return (
    filled(colour, `M0 ${HORIZON + 6}${skyline}V${HORIZON + 6}Z`) +
    filled(colour, crowns)
  );
}

/** Leaves that hang into the top of the picture. */
export const canopy = (scene, { distance, downTo, leafSize }) =>
  repeat(15, (index) =>
    foliage(scene, {
      x: (index / 14) * WIDTH,
      y: scene.random.between(-40, downTo),
      radius: leafSize * scene.random.between(4, 6.5),
      distance,
      leafSize,
    }),
  );
