import { filterByKind } from "@gloaming/modules/sd-card";
import { useMemo } from "react";
import { useStore } from "zustand";
import useServices from "../../hooks/useServices";

const isSaving = ({ batches }) =>
  batches.some((batch) => batch.phase === "saving");

/**
 * What is not saved is counted afresh only while the queue rests. Otherwise
 * tiles would slide from under the thumb several times a second.
 */
export default function useFilesOfKind(files, kind) {
  const { saved, downloads } = useServices().sdCard;
  const isHeld = useStore(downloads.store, isSaving);
  const revision = useStore(saved.store, (state) =>
    kind === "unsaved" && !isHeld ? state.revision : null,
  );
  const marks = useMemo(
    () => ({ revision, isSaved: saved.placeOf }),
    [revision, saved],
  );
  return useMemo(
    () => filterByKind(files, kind, marks.isSaved),
    [files, kind, marks],
  );
}
