// Reads angles as people type and paste them. The library converts degrees,
// minutes and seconds, but takes nearly any text, so the shape is checked here.

import Dms from "geodesy/dms.js";

const DECIMAL = String.raw`\d+(?:\.\d+)?`;
const SHAPES = [
  String.raw`\d*\.?\d+°?`,
  String.raw`\d+[° ](${DECIMAL})'?`,
  String.raw`\d+[° ](\d+)[' ](${DECIMAL})"?`,
].map((shape) => new RegExp(`^${shape}$`));

const SIGNED_ANGLE = /^([NSEW]?) ?([+-]?) ?(.*?) ?([NSEW]?)$/;
const PAIR_SEPARATOR = / ?[,;/] ?| /g;

const SPELLINGS = [
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ""],
  [/[−‐‑‒–—]/g, "-"],
  [/[º˚]|DEGREES|DEG/g, "°"],
  [/[′‘’´`]/g, "'"],
  [/[″“”]|''/g, '"'],
  [/NORTH|SOUTH|EAST|WEST|[NSEW]/g, (direction) => ` ${direction[0]} `],
  [/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize("NFKC")],
  [/[\s:]+/g, " "],
  // Only around a pair: spreadsheets bracket one number to say that it is negative.
  [/^ ?[([]([^()]*(?:[,;] |\..*,)[^()]*)[)\]] ?$/, "$1"],
  [/^ |[ ,;]+$/g, ""],
];

function respell(text) {
  return SPELLINGS.reduce(
    (result, [pattern, plain]) => result.replace(pattern, plain),
    text.toUpperCase(),
  );
}

function readAngle(text) {
  const [, before, sign, amount, after] = SIGNED_ANGLE.exec(text);
  const plain = amount.replace(",", ".").replace(/ ?([°'"]) ?/g, "$1");
  const match = SHAPES.map((shape) => shape.exec(plain)).find(Boolean);
  if (!match || (before && after)) return null;

  return {
    degrees: Dms.parse(plain),
    sixtieths: match.slice(1).map(Number),
    direction: before || after,
    hasMinus: sign === "-",
  };
}

/**
 * Every way to read the text, each as a list of one or two angles. Text that
 * makes sense as one angle ("51,5", "51 30") is never taken for a pair.
 */
export function readingsOf(typed) {
  const text = respell(typed);
  const single = readAngle(text);
  if (single) return [[single]];

  return [...text.matchAll(PAIR_SEPARATOR)]
    .map(({ 0: separator, index }) => [
      readAngle(text.slice(0, index)),
      readAngle(text.slice(index + separator.length)),
    ])
    .filter((pair) => pair.every(Boolean));
}
