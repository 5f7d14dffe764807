import { coverageOf } from "@gloaming/modules/sd-card";
import { memo, useMemo } from "react";
import { View } from "react-native";
import DayHeading from "./DayHeading";
import styles from "./GridRows.styles";
import Tile from "./Tile";

const SPARE_ROWS = { above: 3, below: 2 };

const GridRow = memo(function GridRow({
  layout,
  index,
  isPinned,
  selectedKeys,
  newAfterId = Infinity,
  now,
  ...tileProps
}) {
  const { top, section, tiles } = useMemo(
    () => layout.row(index),
    [layout, index],
  );

  return (
    <View style={[styles.row, { top }]}>
      {!tiles && !isPinned && (
        <DayHeading
          section={section}
          now={now}
          selectedKeys={selectedKeys}
          onToggle={tileProps.onToggle}
        />
      )}
      {tiles?.map((files, column) => (
        <Tile
          key={column}
          files={files}
          isNew={files[0].id > newAfterId}
          checked={selectedKeys ? coverageOf(selectedKeys, files) : undefined}
          {...tileProps}
        />
      ))}
    </View>
  );
});

/**
 * A fixed pool of rows around what is in view. A row that scrolls out at one end
 * is reused at the other, and only rows in view ask the camera for pictures.
 */
export default function GridRows({
  layout,
  metrics,
  scroll,
  selection,
  isScrubbing,
  ...rowProps
}) {
  const { headingHeight, rowHeight, tileSize } = metrics;
  const y = scroll.rowTop ?? 0;
  const firstInView = layout.rowIndexAt(y);
  const lastInView = layout.rowIndexAt(y + rowHeight + scroll.viewHeight);
  const pinnedRow = scroll.rowTop !== null && layout.sectionAt(y).firstRow;

  // Rows are at their densest when every day has a single row of tiles.
  const mostInView =
    2 * Math.ceil(scroll.viewHeight / (headingHeight + rowHeight));
  const poolSize = SPARE_ROWS.above + mostInView + SPARE_ROWS.below;
  const first = Math.max(0, firstInView - SPARE_ROWS.above);
  const end = Math.min(layout.rowCount, first + poolSize);

  const pool = [];
  for (let index = first; index < end; index += 1) {
    const slot = index % poolSize;
    pool[slot] = (
      <GridRow
        key={slot}
        layout={layout}
        index={index}
        size={tileSize}
        isPinned={index === pinnedRow}
        isInView={!isScrubbing && index >= firstInView && index <= lastInView}
        selectedKeys={selection.keys}
        onToggle={selection.toggle}
        onHold={selection.add}
        {...rowProps}
      />
    );
  }
  return <View style={{ height: layout.height }}>{pool}</View>;
}
