import { groupByDay, groupByVisit } from "@gloaming/modules/sd-card";
import { useMemo, useState } from "react";

/**
 * The file on show, with its neighbours in the grid's order and the day or visit
 * that it belongs to. When it is deleted, the one that takes its place is shown.
 */
export default function useCurrentFile(files, firstKey, byVisit) {
  const days = useMemo(() => groupByDay(files), [files]);
  const orderedFiles = useMemo(() => days.flatMap((day) => day.files), [days]);
  const [cursor, setCursor] = useState({ key: firstKey, index: 0 });

  // Until `firstKey` is given, the newest file is shown.
  const pinnedKey = cursor.key ?? firstKey;
  const currentKey = pinnedKey ?? files[0]?.key;
  const foundIndex = useMemo(
    () => orderedFiles.findIndex(({ key }) => key === currentKey),
    [orderedFiles, currentKey],
  );
  const index =
    foundIndex < 0
      ? Math.min(cursor.index, orderedFiles.length - 1)
      : foundIndex;
  const file = orderedFiles[index];
  const hasMoved = file?.key !== cursor.key || index !== cursor.index;
  if (file && pinnedKey && hasMoved) setCursor({ key: file.key, index });

  const group = useMemo(() => {
    const day = days.find((each) => each.files.includes(file))?.files ?? [];
    return byVisit
      ? groupByVisit(day).find((visit) => visit.includes(file))
      : day;
  }, [days, file, byVisit]);

  return {
    file,
    group,
    previous: orderedFiles[index - 1],
    next: orderedFiles[index + 1],
    show: ({ key }) => setCursor({ key, index }),
  };
}
