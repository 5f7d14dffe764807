import { addressOf } from "../utils/placementWords";
import usePlacements from "./usePlacements";

export default function usePlacementSummary(cameraId) {
  const [open] = usePlacements(cameraId);
  return open ? addressOf(open) : "Not placed yet";
}
