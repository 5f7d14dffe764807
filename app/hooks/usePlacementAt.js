import { isAfter } from "date-fns/isAfter";
import { titleOf } from "../utils/placementWords";
import usePlacements from "./usePlacements";

/** Where the camera stood at that time, with a short `label`, or null. */
export default function usePlacementAt(cameraId, time) {
  const placement = usePlacements(cameraId).find(
    ({ placedAt }) => !isAfter(placedAt, time),
  );
  return placement ? { ...placement, label: titleOf(placement) } : null;
}
