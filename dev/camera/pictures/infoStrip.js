import { createRequire } from "node:module";
import { wallClock } from "../firmware/clock.js";
import { temperatureAt } from "./weather.js";

const STRIP_SHARE = 0.045;
const FONT_FILE = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
);

function captionOf({ takenAtMs, utcOffsetMinutes, id }) {
  const wall = wallClock(takenAtMs, utcOffsetMinutes).toISOString();
  const facts = [
    '<span foreground="#ffaa00">GLOAMING</span>',
    wall.slice(0, 10),
    wall.slice(11, 19),
    `${temperatureAt(takenAtMs, utcOffsetMinutes)} °C`,
    String(id).padStart(4, "0"),
  ];
  return `<span foreground="#f5f5f5" letter_spacing="1500">${facts.join("\u2003\u2003")}</span>`;
}

/** Layers for the black strip that a trail camera burns into the foot of a photo. */
export function infoStrip(file, size) {
  const height = Math.round(size.height * STRIP_SHARE);
  const top = size.height - height;
  const bar = { width: size.width, height, channels: 3, background: "#000" };
  const text = {
    text: captionOf(file),
    font: `Inter SemiBold ${Math.round(height / 2)}`,
    fontfile: FONT_FILE,
    rgba: true,
  };
  return [
    { input: { create: bar }, left: 0, top },
    {
      input: { text },
      left: Math.round(height / 2),
      top: top + Math.round(height * 0.3),
    },
  ];
}
