import {
  filterByHour,
  filterByKind,
  NO_FILTER,
} from "@gloaming/modules/sd-card";
import { useMemo } from "react";
import WifiNeeded from "../../../components/WifiNeeded";
import useCamera from "../../../hooks/useCamera";
import useServices from "../../../hooks/useServices";
import CardActions from "../actions/CardActions";
import NoFiles from "../NoFiles";
import useCard from "../useCard";
import FileViewer from "./FileViewer";

/** One file of a card, among those that the grid was showing. Without `fileKey`, the newest. */
export default function FileDetail({ route }) {
  const { cameraId, fileKey, filter = NO_FILTER, byVisit } = route.params;
  const { saved } = useServices().sdCard;
  const { name } = useCamera(cameraId);
  const { index } = useCard(cameraId);
  const files = useMemo(() => {
    const ofKind = filterByKind(index.files, filter.kind, saved.placeOf);
    return filterByHour(ofKind, filter.hour);
  }, [index.files, filter, saved]);

  if (!fileKey && files.length === 0) return <NoFiles cameraId={cameraId} />;

  return (
    <FileViewer
      files={files}
      firstKey={fileKey}
      byVisit={byVisit}
      source={{ cameraId, cameraName: name }}
      Actions={CardActions}
    >
      <WifiNeeded compact cameraId={cameraId} purpose="to fetch this file" />
    </FileViewer>
  );
}
