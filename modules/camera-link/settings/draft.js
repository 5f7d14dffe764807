import { isSameSetting, SETTINGS } from "../../rules/index.js";

// A draft is the settings form as plain data:
//   held     `{values, version}`, the latest that is known of the camera
//   edits    by setting, the `value` wanted and the one that it was changed `from`
//   results  by setting, the `state` in which the last news left it, and any `reason`

export const EMPTY_DRAFT = { held: null, edits: {}, results: {} };

const NOT_KEPT = "The camera did not keep this value.";

function without(object, key) {
  const rest = { ...object };
  delete rest[key];
  return rest;
}

const isInConflict = ({ held, edits }, key) =>
  key in edits && !isSameSetting(edits[key].from, held.values[key]);

export const isSendable = (draft, key) =>
  key in draft.edits && !isInConflict(draft, key);

export const sendableKeys = (draft) =>
  SETTINGS.map(({ key }) => key).filter((key) => isSendable(draft, key));

function stateOf(draft, key) {
  if (isInConflict(draft, key)) return { state: "conflict" };
  return (
    draft.results[key] ?? { state: key in draft.edits ? "edited" : "held" }
  );
}

export function fieldOf(draft, key) {
  const heldValue = draft.held.values[key];
  const value = draft.edits[key]?.value ?? heldValue;
  return { value, heldValue, ...stateOf(draft, key) };
}

/** Choosing a value also settles a conflict, since the other person's value was on show. */
export function withEdit({ held, edits, results }, key, value) {
  const from = held.values[key];
  return {
    edits: isSameSetting(value, from)
      ? without(edits, key)
      : { ...edits, [key]: { value, from } },
    results: without(results, key),
  };
}

export const withResult = ({ results }, key, state) => ({
  results: { ...results, [key]: { state } },
});

export const withRefusal = ({ edits, results }, key, reason) => ({
  edits: without(edits, key),
  results: { ...results, [key]: { state: "rejected", reason } },
});

function withHeldValue(draft, key, held) {
  const value = held.values[key];
  if (isSameSetting(value, draft.edits[key]?.value)) {
    const edits = without(draft.edits, key);
    return { edits, ...withResult(draft, key, "applied") };
  }
  if (isSameSetting(value, draft.held.values[key])) {
    const wasInDoubt = draft.results[key]?.state === "unconfirmed";
    return wasInDoubt ? withResult(draft, key, "unsent") : {};
  }
  const wasJustApplied = draft.results[key]?.state === "applied";
  return wasJustApplied && held.version === draft.held.version
    ? withRefusal(draft, key, NOT_KEPT)
    : withResult(draft, key, "changedElsewhere");
}

/** Takes in what the camera holds now, and works out what that means for each field. */
export function withHeld(draft, held) {
  if (!draft.held) return { held };
  const judged = SETTINGS.reduce(
    (soFar, { key }) => ({ ...soFar, ...withHeldValue(soFar, key, held) }),
    draft,
  );
  return { ...judged, held };
}
