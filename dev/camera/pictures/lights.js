const channelsOf = (hex) => [...Buffer.from(hex.slice(1), "hex")];
const hexOf = (channels) =>
  `#${Buffer.from(Uint8ClampedArray.from(channels)).toString("hex")}`;

export function mix(from, to, share) {
  const target = channelsOf(to);
  return hexOf(
    channelsOf(from).map(
      (value, index) => value + (target[index] - value) * share,
    ),
  );
}

const tinted =
  (...gains) =>
  (channels) =>
    channels.map((value, index) => value * gains[index]);

// Leaves and fur both reflect infrared well.
const floodlit = ([red, green, blue]) =>
  Array(3).fill(0.62 * red + 0.62 * green + 0.1 * blue);

/** `sun` is where the glow is, and `haze` how quickly distance fades into `mist`. */
const LIGHTS = {
  dawn: {
    sky: "#8fb0c0",
    mist: "#e3dccb",
    glow: "#fff1cf",
    sun: { x: 470, y: 430 },
    haze: 1.25,
    shine: tinted(0.85, 0.88, 0.93),
  },
  day: {
    sky: "#7fb4dd",
    mist: "#d9e8c4",
    glow: "#fffbe0",
    sun: { x: 1120, y: 40 },
    haze: 1.9,
    shine: tinted(1.08, 1.08, 0.95),
  },
  dusk: {
    sky: "#463d6e",
    mist: "#e08a52",
    glow: "#ffd27a",
    sun: { x: 1080, y: 500 },
    haze: 1.7,
    shine: tinted(0.8, 0.59, 0.54),
  },
  infrared: {
    sky: "#040404",
    mist: "#111111",
    glow: "#1c1c1c",
    sun: { x: 800, y: 640 },
    haze: 0.8,
    shine: floodlit,
  },
};

/** A light, with `paint(colour, distance)`: how a colour looks from 0 (near) to 1 (lost in mist). */
export function paletteOf(light) {
  const { shine, haze, ...palette } = LIGHTS[light];
  const paint = (colour, distance = 0) =>
    mix(hexOf(shine(channelsOf(colour))), palette.mist, distance ** haze);
  return { ...palette, paint, isNight: light === "infrared" };
}
