import assert from "node:assert/strict";
import { test } from "node:test";
import {
  EMPTY_DRAFT,
  fieldOf,
  withEdit,
  withHeld,
  withResult,
} from "./draft.js";

const cameraHolds = (videoSeconds, version) => (draft) =>
  withHeld(draft, { values: { videoSeconds }, version });

/** How the field stands once the user has changed it from 20 to 45, and then these things happen. */
function fieldAfter(...events) {
  const draft = [
    cameraHolds(20, 1),
    (soFar) => withEdit(soFar, "videoSeconds", 45),
    ...events,
  ].reduce((soFar, event) => ({ ...soFar, ...event(soFar) }), EMPTY_DRAFT);

  const { state, value } = fieldOf(draft, "videoSeconds");
  return [state, value];
}

test("a value that is acknowledged but does not read back counts as rejected", () => {
  assert.deepEqual(fieldAfter(cameraHolds(45, 2), cameraHolds(30, 2)), [
    "rejected",
    30,
  ]);
});

test("an unconfirmed value turns out to have been applied when the link returns", () => {
  const linkDrops = (draft) => withResult(draft, "videoSeconds", "unconfirmed");
  assert.deepEqual(fieldAfter(linkDrops, cameraHolds(45, 2)), ["applied", 45]);
});

test("keeping someone else's value leaves nothing to apply", () => {
  const keepTheirs = (draft) => withEdit(draft, "videoSeconds", 10);
  assert.deepEqual(fieldAfter(cameraHolds(10, 2), keepTheirs), ["held", 10]);
});
