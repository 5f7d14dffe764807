import fc from "fast-check";

const EDGE_CASES = [
  ...[
    null,
    [],
    {},
    true,
    "",
    " ",
    "\u0000",
    "\ud83e",
    "'; --",
    "$1",
    "__proto__",
    "x".repeat(5000),
  ],
  ...[-1, 0.5, 2 ** 31, 1e308, 5e-324],
  ...[
    "0000-01-01T00:00:00Z",
    "1970-01-01T00:00:00Z",
    "2999-12-31T00:00:00Z",
    "2027-02-30T00:00:00Z",
  ],
];

export const oddValue = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_CASES), weight: 3 },
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 2 }),
);

function pathsIn(value) {
  if (value === null || typeof value !== "object") return [[]];
  const inner = Object.keys(value).flatMap((key) =>
    pathsIn(value[key]).map((path) => [key, ...path]),
  );
  return [[], ...inner];
}

function replaceAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = structuredClone(value);
  copy[key] = replaceAt(value[key], rest, replacement);
  return copy;
}

/** A sound value with one part of it, at any depth, swapped for an odd one. */
export const damaged = (sound) =>
  fc
    .tuple(fc.constantFrom(...pathsIn(sound)), oddValue)
    .map(([path, odd]) => replaceAt(sound, path, odd));
