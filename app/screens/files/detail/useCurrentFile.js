import { groupByDay, groupByVisit } from "@gloaming/modules/sd-card";
import { useMemo, useState } from "react";

/**
 * The file on show, with its neighbours in the grid's order and the day or visit
 * that it belongs to. When it is deleted, the one that takes its place is shown.
 */
export default function useCurrentFile(files, firstKey, byVisit) {
  const days = useMemo(() => groupByDay(files), [files]);
  const ordered = useMemo(() => days.flatMap((day) => day.files), [days]);
  const [place, setPlace] = useState({ key: firstKey, position: 0 });

  // Until `firstKey` is given, the newest file is shown.
  const pinnedKey = place.key ?? firstKey;
  const currentKey = pinnedKey ?? files[0]?.key;
  const found = useMemo(
    () => ordered.findIndex(({ key }) => key === currentKey),
    [ordered, currentKey],
  );
  const position =
    found < 0 ? Math.min(place.position, ordered.length - 1) : found;
  const file = ordered[position];
  const hasMoved = file?.key !== place.key || position !== place.position;
  if (file && pinnedKey && hasMoved) setPlace({ key: file.key, position });

  const group = useMemo(() => {
    const day = days.find((each) => each.files.includes(file))?.files ?? [];
    return byVisit
      ? groupByVisit(day).find((visit) => visit.includes(file))
      : day;
  }, [days, file, byVisit]);

  return {
    file,
    group,
    previous: ordered[position - 1],
    next: ordered[position + 1],
    show: ({ key }) => setPlace({ key, position }),
  };
}
