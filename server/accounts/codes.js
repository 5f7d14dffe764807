import { randomInt } from "node:crypto";
import { CODE_LIFE, fromNow, now } from "../durations.js";

const DIGITS = 6;
const TRIES = 5;

const digestOf = (vault, email, code) => vault.digest(`${email} ${code}`);

export const newCode = () =>
  String(randomInt(10 ** DIGITS)).padStart(DIGITS, "0");

/** Makes a code good for an address, in place of any earlier one. */
export function issueCode(world, vault, { email, code }) {
  world.put("code", {
    id: email,
    digest: digestOf(vault, email, code),
    triesLeft: TRIES,
    expiresAt: fromNow(CODE_LIFE),
  });
}

/** Uses up the code, or one of its tries. Commit either way, or tries are free. */
export function redeemCode(world, vault, { email, code }) {
  const issued = world.get("code", email);
  if (!issued?.triesLeft || issued.expiresAt <= now()) return false;

  const isRight = issued.digest === digestOf(vault, email, code);
  if (isRight) world.remove("code", email);
  else world.patch("code", email, { triesLeft: issued.triesLeft - 1 });
  return isRight;
}
