import { rowsWhere } from "./rowsWhere.js";

const isPlacement = ({ type }) => type === "placement.add";

/**
 * Folds what was refused because a pairing was into that pairing. Each group is
 * `{edit, members, placements}`, where `members` includes `edit`.
 */
export function groupRefusals(refused) {
  const pairings = new Map(
    rowsWhere(refused, "type", "camera.add").map((edit) => [
      edit.cameraId,
      edit,
    ]),
  );
  return refused
    .filter((edit) => (pairings.get(edit.cameraId) ?? edit) === edit)
    .map((edit) => {
      const members = pairings.has(edit.cameraId)
        ? rowsWhere(refused, "cameraId", edit.cameraId)
        : [edit];
      return { edit, members, placements: members.filter(isPlacement) };
    });
}
