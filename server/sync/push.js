import {
  applyEdit,
  parseEdit,
  withCurrentRecord,
} from "@gloaming/modules/rules";
import { withCheckedClaim } from "../claims/registration.js";
import { MINUTE } from "../durations.js";
import { threeWordsFor } from "../three-words/index.js";
import { scopeOf } from "./scope.js";

// A smaller gap is more likely a slow upload than a wrong clock.
const CLOCK_TOLERANCE = MINUTE;

function clockOffsetOf(sentAt) {
  const offset = Date.now() - Date.parse(sentAt);
  return Math.abs(offset) > CLOCK_TOLERANCE ? offset : 0;
}

/** The parts of an edit that only the server can supply. */
const COMPLETIONS = {
  "camera.add": withCheckedClaim,
  "placement.add": (fields) => ({
    ...fields,
    threeWords: threeWordsFor(fields.lat, fields.lng),
  }),
};

function prepare(input, context) {
  const { edit, refusal } = parseEdit(input);
  const complete = COMPLETIONS[edit?.type];
  if (complete) edit.fields = complete(edit.fields, context);
  return { edit, refusal };
}

/** A receipt keeps no record: by the time of a repeat, the user may have lost sight of it. */
function applyOnce(world, edit, actor) {
  const receipt = world.get("receipt", edit.id);
  if (receipt?.userId === actor.userId) {
    return withCurrentRecord(receipt.verdict, world, edit, actor);
  }
  const result = applyEdit(world, edit, actor);
  const { current, ...verdict } = result;
  world.put("receipt", {
    id: edit.id,
    userId: actor.userId,
    verdict,
    createdAt: actor.now,
  });
  return result;
}

/** Maps the id of each changed camera to its stored row, or to undefined if it is new. */
function getPreviousCameras(world) {
  const changedIds = [...(world.touched.camera ?? [])];
  return new Map(changedIds.map((id) => [id, world.base.camera?.get(id)]));
}

/** Applies `edits` in order, in one transaction. Resolves to `{results, previousCameras}`. */
export function pushEdits({ writer, vault }, session, { edits, sentAt }) {
  const clockOffsetMs = clockOffsetOf(sentAt);
  const prepared = edits.map((input) =>
    prepare(input, { vault, userId: session.userId }),
  );
  const scope = scopeOf(prepared.flatMap(({ edit }) => edit ?? []));

  return writer.write(session, scope, (world, caller) => {
    const actor = { ...caller, clockOffsetMs };
    const results = prepared.map(
      ({ edit, refusal }) => refusal ?? applyOnce(world, edit, actor),
    );
    return { results, previousCameras: getPreviousCameras(world) };
  });
}
