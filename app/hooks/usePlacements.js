import { rowsWhere } from "@gloaming/modules/cloud-sync";
import { useMemo } from "react";
import useCloud from "./useCloud";

const openThenNewest = (a, b) =>
  Boolean(a.removedAt) - Boolean(b.removedAt) ||
  Date.parse(b.placedAt) - Date.parse(a.placedAt);

/** A camera's placements: the open one, then its history. */
export default function usePlacements(cameraId) {
  const placements = useCloud(({ rows }) =>
    rowsWhere(rows.placement, "cameraId", cameraId),
  );
  return useMemo(() => [...placements].sort(openThenNewest), [placements]);
}
