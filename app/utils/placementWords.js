import { formatCoordinates } from "@gloaming/modules/rules";

const LONGEST_TITLE = 60;

/** The three words, or the coordinates until the server has sent them. */
export const addressOf = (placement) =>
  placement.threeWords ?? formatCoordinates(placement);

/** The start of its notes, which is how people know a spot, or else its address. */
export function titleOf(placement) {
  const [firstLine] = placement.notes.split("\n");
  const start = [...firstLine].slice(0, LONGEST_TITLE).join("");
  if (start === "") return addressOf(placement);
  return start === firstLine ? start : `${start.trimEnd()}…`;
}
