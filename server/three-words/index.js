// People write these codes down, so the grid and the words may never change.

import { CELL_COUNT, cellAt, centreOfCell } from "./grid.js";
import { numberFor, wordsFor } from "./words.js";

export function threeWordsFor(lat, lng) {
  const isOnGlobe = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  if (!isOnGlobe) throw new RangeError("The position is not on the globe.");
  return wordsFor(cellAt(lat, lng)).join(".");
}

/** The centre of the cell that a code names, or null if it names none. */
export function centreOfThreeWords(code) {
  const words = code.toLowerCase().match(/[^\s.,-]+/g) ?? [];
  const cell = numberFor(words);
  if (cell === null || cell >= CELL_COUNT) return null;
  return centreOfCell(cell);
}
