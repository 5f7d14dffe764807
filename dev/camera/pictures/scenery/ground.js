import {
  box,
  distanceAt,
  filled,
  HEIGHT,
  HORIZON,
  leaf,
  oval,
  path,
  repeat,
  scaleAt,
  stroked,
  verticalGradient,
  WIDTH,
} from "../svg.js";

const UP = -Math.PI / 2;

export function soil({ paint }, colour) {
  const depth = HEIGHT - HORIZON;
  const shades = [0, 0.1, 0.25, 0.5, 1].map((share) => [
    share,
    paint(colour, distanceAt(HORIZON + share * depth)),
  ]);
  return (
    verticalGradient("soil", ...shades) +
    filled("url(#soil)", box(0, HORIZON, WIDTH, depth))
  );
}

/** Draws row after row from far to near, wider apart as they come closer. */
export function rows(fromY, toY, draw) {
  if (fromY >= toY) return "";
  return draw(fromY) + rows(fromY + 7 + 15 * scaleAt(fromY), toY, draw);
}

function tuft({ random }, x, y, height) {
  return repeat(7, () => {
    const tall = height * random.between(0.5, 1.2);
    const lean = tall * random.between(-0.55, 0.55);
    const width = 1 + 3.5 * scaleAt(y);
    const foot = x + lean * 0.6 + random.between(-3, 3) * width;
    return path`M${foot} ${y}q0 ${-tall * 0.6} ${lean} ${-tall}q${width - lean} ${tall * 0.4} ${width - lean} ${tall}`;
  });
}

/** One row of something small, in each of its colours. */
function scatter({ paint, random }, { y, colours, count }, outlineAt) {
  const one = () =>
    outlineAt(random.between(0, WIDTH), y + random.between(0, 16) * scaleAt(y));
  const crowd = count / (0.4 + scaleAt(y));
  return colours
    .map((colour) => filled(paint(colour, distanceAt(y)), repeat(crowd, one)))
    .join("");
}

export const grass = (scene, { height, ...row }) =>
  scatter(scene, row, (x, y) => tuft(scene, x, y, height * scaleAt(y)));

export const fallenLeaves = (scene, row) =>
  scatter(scene, row, (x, y) =>
    leaf(x, y, 4 + 20 * scaleAt(y), scene.random.between(-0.5, 0.5), 0.3),
  );

export const blossoms = (scene, { height, ...row }) =>
  scatter(scene, row, (x, y) => {
    const size = scaleAt(y) * scene.random.between(0.6, 1.1);
    return repeat(5, (petal) =>
      leaf(x, y - height * size, 8 * size, petal * 1.26, 0.7),
    );
  });

function frond(x, y, length, lean) {
  const leaflets = 16;
  let outline = "";
  let angle = UP + lean;
  for (let index = 0; index < leaflets; index += 1) {
    const step = length / leaflets;
    const reach =
      length * 0.2 * Math.sin(Math.PI * (0.2 + (0.8 * index) / leaflets));
    outline += leaf(x, y, step * 1.5, angle, 0.15);
    x += Math.cos(angle) * step;
    y += Math.sin(angle) * step;
    angle += lean * 0.09;
    outline +=
      leaf(x, y, reach, angle - 1.15, 0.22) +
      leaf(x, y, reach, angle + 1.15, 0.22);
  }
  return outline;
}

export const fern = ({ paint, random }, x, y) =>
  repeat(7, (index) => {
    const colour = random.pick(["#3f6a2c", "#567f33", "#2c5027", "#74893a"]);
    const length = scaleAt(y) * random.between(130, 200);
    const lean = (index - 3) * 0.3 + random.between(-0.12, 0.12);
    return filled(paint(colour, distanceAt(y)), frond(x, y, length, lean));
  });

export function rock({ paint }, x, y, width) {
  const shade = (colour) => paint(colour, distanceAt(y));
  return `<g transform="translate(${x} ${y}) scale(${(width * scaleAt(y)) / 100})">
    ${filled("#000", oval(0, 1, 56, 7), 0.25)}
    ${filled(shade("#4b4d49"), "M-50 0Q-52-20-34-32L-8-43Q22-44 36-28Q52-16 50 0Q0 8-50 0Z")}
    ${filled(shade("#74766c"), "M-44-22L-34-32L-8-43Q22-44 36-28L12-19L-14-24Z")}
    ${filled(shade("#5b7036"), "M-36-31L-8-44Q10-45 22-39Q6-30-8-33Q-22-25-36-31Z")}</g>`;
}

export const bulrushes = (scene, x, y) => {
  const { paint, random } = scene;
  const shade = (colour) => paint(colour, distanceAt(y));
  const size = scaleAt(y);
  const stems = repeat(4, () => {
    const [lean, tall] = [
      random.between(-50, 50) * size,
      random.between(220, 300) * size,
    ];
    const head = path`M${x + lean} ${y - tall}l${lean * 0.12} ${-tall * 0.12}`;
    return (
      stroked(
        shade("#66703a"),
        3 * size,
        path`M${x} ${y}l${lean * 1.2} ${-tall * 1.2}`,
      ) + stroked(shade("#4a2f1d"), 11 * size, head)
    );
  });
  const blades = ["#3d5f2c", "#6c8438", "#8b8c47"].map((colour) =>
    filled(shade(colour), tuft(scene, x, y, 210 * size)),
  );
  return stems + blades.join("");
};
