import { NO_FILTER } from "@gloaming/modules/sd-card";
import { useState } from "react";
import WifiNeeded from "../../../components/WifiNeeded";
import useCamera from "../../../hooks/useCamera";
import CardActions from "../actions/CardActions";
import NoFiles from "../NoFiles";
import useCard from "../useCard";
import FileViewer from "./FileViewer";
import useFilteredFiles from "./useFilteredFiles";

/** One file of a card, among those that the grid was showing. Without `fileKey`, the newest. */
export default function FileDetail({ route }) {
  const { cameraId, fileKey, filter = NO_FILTER, byVisit } = route.params;
  const { name } = useCamera(cameraId);
  const { index } = useCard(cameraId);
  const files = useFilteredFiles(index.files, filter, fileKey);
  // The first listing after `openedAt` sets `firstKey`, so later captures do not change the displayed file.
  const [openedAt] = useState(() => new Date().toISOString());
  const newestKey = index.listedAt >= openedAt ? files[0]?.key : undefined;

  if (!fileKey && files.length === 0) return <NoFiles cameraId={cameraId} />;

  return (
    <FileViewer
      files={files}
      firstKey={fileKey ?? newestKey}
      byVisit={byVisit}
      source={{ cameraId, cameraName: name }}
      Actions={CardActions}
    >
      <WifiNeeded compact cameraId={cameraId} purpose="to fetch this file" />
    </FileViewer>
  );
}
