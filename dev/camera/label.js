import { hash, randomInt } from "node:crypto";
import { MODELS } from "./models.js";

const sixDigits = (number) => String(number % 1e6).padStart(6, "0");

// Counting keeps the last four digits, which name a hotspot, apart.
let lastSerialNumber = randomInt(1e6);

function newSerial() {
  lastSerialNumber += 1;
  return `GL25${sixDigits(lastSerialNumber)}`;
}

/** What is printed or noted on a camera, and the addresses at which it answers. */
export function newLabel({
  serial = newSerial(),
  code = sixDigits(randomInt(1e6)),
  model = "Tawny 4K",
  note,
}) {
  const { shortName, firmware } = MODELS[model];
  const addressBytes = hash("sha1", serial).toUpperCase().match(/../g);
  return {
    serial,
    code,
    model,
    firmware,
    note,
    name: `${shortName}-${serial.slice(-4)}`,
    address: addressBytes.slice(0, 6).join(":"),
    origin: `http://${serial.toLowerCase()}.invalid`,
  };
}
