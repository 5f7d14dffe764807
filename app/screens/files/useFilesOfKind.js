import { filterByKind } from "@gloaming/modules/sd-card";
import { useMemo } from "react";
import useServices from "../../hooks/useServices";
import useSavedRevision from "./useSavedRevision";

/**
 * What is not saved is counted afresh only while the queue rests. Otherwise
 * tiles would slide from under the thumb several times a second.
 */
export default function useFilesOfKind(files, kind) {
  const { saved } = useServices().sdCard;
  const revision = useSavedRevision(kind === "unsaved");
  const marks = useMemo(
    () => ({ revision, isSaved: saved.placeOf }),
    [revision, saved],
  );
  return useMemo(
    () => filterByKind(files, kind, marks.isSaved),
    [files, kind, marks],
  );
}
