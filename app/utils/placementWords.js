import { formatCoordinates } from "@gloaming/modules/rules";

/** The three words, or the coordinates until the server has sent them. */
export const addressOf = (placement) =>
  placement.threeWords ?? formatCoordinates(placement);

export const titleOf = (placement) =>
  placement.notes.split("\n")[0] || addressOf(placement);
