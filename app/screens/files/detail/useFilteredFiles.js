import { filterByHour, filterByKind } from "@gloaming/modules/sd-card";
import { useMemo, useState } from "react";
import useServices from "../../../hooks/useServices";

/**
 * The `files` that match the grid's `filter`. "Not saved" never drops `openedKey`
 * or a file saved after mount, which would put another file under the Delete button.
 */
export default function useFilteredFiles(files, filter, openedKey) {
  const { saved } = useServices().sdCard;
  const [hiddenKeys] = useState(() => {
    const savedFiles =
      filter.kind === "unsaved" ? files.filter(saved.placeOf) : [];
    return new Set(
      savedFiles.map(({ key }) => key).filter((key) => key !== openedKey),
    );
  });

  return useMemo(() => {
    const ofKind = filterByKind(files, filter.kind, ({ key }) =>
      hiddenKeys.has(key),
    );
    return filterByHour(ofKind, filter.hour);
  }, [files, filter, hiddenKeys]);
}
