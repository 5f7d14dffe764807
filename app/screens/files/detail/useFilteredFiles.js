import { filterByHour, filterByKind } from "@gloaming/modules/sd-card";
import { useMemo, useState } from "react";
import useServices from "../../../hooks/useServices";

/**
 * The `files` that match the grid's `filter`. "Not saved" never drops `openedKey`
 * or a file saved after mount, which would change the file that Delete acts on.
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
    const filesOfKind = filterByKind(files, filter.kind, ({ key }) =>
      hiddenKeys.has(key),
    );
    return filterByHour(filesOfKind, filter.hour);
  }, [files, filter, hiddenKeys]);
}
