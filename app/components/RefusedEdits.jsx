import { groupRefusals, kindOf } from "@gloaming/modules/cloud-sync";
import { useShallow } from "zustand/react/shallow";
import useCloud from "../hooks/useCloud";
import { countOf } from "../utils/format";
import RefusedEdit from "./RefusedEdit";
import Text from "./Text";

const MOST_SHOWN = 5;

/**
 * Refused changes, for the screen where they were made: those of some `kinds`
 * of record, of one camera, or, with `homeless`, of cameras that are not here.
 */
export default function RefusedEdits({ cameraId, kinds, homeless = false }) {
  const belongs = (edit, cameras) =>
    (!cameraId || edit.cameraId === cameraId) &&
    (!kinds || kinds.includes(kindOf(edit))) &&
    (!homeless || (edit.cameraId && !cameras.has(edit.cameraId)));
  const edits = useCloud(
    useShallow(({ refused, rows }) =>
      refused.filter((edit) => belongs(edit, rows.camera)),
    ),
  );
  const refusals = groupRefusals(edits);
  const hiddenCount = refusals.length - MOST_SHOWN;

  return (
    <>
      {refusals.slice(0, MOST_SHOWN).map((refusal) => (
        <RefusedEdit key={refusal.edit.id} {...refusal} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondary">
          {countOf(hiddenCount, "more change")} will show once you have dealt
          with these.
        </Text>
      )}
    </>
  );
}
