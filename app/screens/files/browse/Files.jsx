import { filterByHour, NO_FILTER } from "@gloaming/modules/sd-card";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import PillRow from "../../../components/PillRow";
import PullToRefresh from "../../../components/PullToRefresh";
import Screen from "../../../components/Screen";
import { describeAmount } from "../../../utils/fileWords";
import { formatCount } from "../../../utils/format";
import CardActions from "../actions/CardActions";
import FileGrid from "../grid/FileGrid";
import SelectButton from "../grid/SelectButton";
import SelectionSummary from "../grid/SelectionSummary";
import useSelection from "../grid/useSelection";
import NoFiles from "../NoFiles";
import useCard from "../useCard";
import useFilesOfKind from "../useFilesOfKind";
import BrowseBar from "./BrowseBar";
import styles from "./Files.styles";
import GridHeader from "./GridHeader";
import NoMatches from "./NoMatches";
import useVisitGrouping from "./useVisitGrouping";

const KINDS = [
  { value: "all", label: "All" },
  { value: "photo", label: "Photos" },
  { value: "video", label: "Videos" },
  { value: "unsaved", label: "Not saved" },
];

function describeIndex({ files, complete, fileCount, totalBytes }) {
  if (complete) return describeAmount(files.length, totalBytes);
  return `${formatCount(files.length)} of ${formatCount(fileCount)} read`;
}

export default function Files({ navigation, route }) {
  const { cameraId } = route.params;
  const { card, index, refresh } = useCard(cameraId);
  const [filter, setFilter] = useState(NO_FILTER);
  const grouping = useVisitGrouping();
  const gridRef = useRef(null);

  const ofKind = useFilesOfKind(index.files, filter.kind);
  const shown = useMemo(
    () => filterByHour(ofKind, filter.hour),
    [ofKind, filter.hour],
  );
  const selection = useSelection(shown);

  useEffect(() => {
    if (index.files.length > 0) card.markSeen();
  }, [card, index.files]);

  const { byVisit } = grouping;
  const open = useCallback(
    ({ key }) =>
      navigation.navigate("FileDetail", {
        cameraId,
        fileKey: key,
        filter,
        byVisit,
      }),
    [navigation, cameraId, filter, byVisit],
  );

  function changeFilter(change) {
    gridRef.current.scrollToTop();
    setFilter({ ...filter, ...change });
  }

  if (index.files.length === 0) return <NoFiles cameraId={cameraId} />;

  const footer = selection.isActive ? (
    <>
      <SelectionSummary selection={selection} />
      <CardActions
        cameraId={cameraId}
        files={selection.files}
        onDone={selection.stop}
      />
    </>
  ) : (
    <BrowseBar
      cameraId={cameraId}
      index={index}
      grouping={grouping}
      refresh={refresh}
    />
  );

  return (
    <Screen
      title="Files"
      subtitle={describeIndex(index)}
      right={<SelectButton selection={selection} />}
      footer={footer}
      scroll={false}
    >
      <PillRow
        label="Show"
        options={KINDS}
        value={filter.kind}
        onChange={(kind) => changeFilter({ kind })}
        style={styles.kinds}
      />
      <FileGrid
        ref={gridRef}
        cameraId={cameraId}
        files={shown}
        byVisit={byVisit}
        newAfterId={index.newAfterId}
        selection={selection}
        onOpen={open}
        header={
          <GridHeader
            cameraId={cameraId}
            index={index}
            files={ofKind}
            hour={filter.hour}
            onHourChange={(hour) => changeFilter({ hour })}
            onRetry={refresh.run}
          />
        }
        empty={
          <NoMatches filter={filter} onClear={() => changeFilter(NO_FILTER)} />
        }
        refreshControl={<PullToRefresh action={refresh} />}
      />
    </Screen>
  );
}
