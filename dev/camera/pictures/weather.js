import { wallClock } from "../firmware/clock.js";

const LIGHT_UNTIL_HOUR = [
  [5, "infrared"],
  [8, "dawn"],
  [17, "day"],
  [20, "dusk"],
  [24, "infrared"],
];

export function lightAt(ms, utcOffsetMinutes, nightMode = "auto") {
  if (nightMode === "on") return "infrared";
  const hour = wallClock(ms, utcOffsetMinutes).getUTCHours();
  const [, light] = LIGHT_UNTIL_HOUR.find(([untilHour]) => hour < untilHour);
  return light === "infrared" && nightMode === "off" ? "dusk" : light;
}

/** A mild climate in °C: coldest in January, and at four in the morning. */
export function temperatureAt(ms, utcOffsetMinutes) {
  const wall = wallClock(ms, utcOffsetMinutes);
  const winter = Math.cos((2 * Math.PI * wall.getUTCMonth()) / 12);
  const night = Math.cos((2 * Math.PI * (wall.getUTCHours() - 4)) / 24);
  return Math.round(11 - 7 * winter - 4 * night);
}
