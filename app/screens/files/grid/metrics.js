import { spacing, TAP_SIZE } from "../../../theme";

const MIN_COLUMNS = 3;
const ROOMY_TILE_WIDTH = 150;
const TILE_ASPECT = 1.22;

export const HEADING_HEIGHT = TAP_SIZE;

/** Rows have fixed heights, so their text may grow only this much. */
export const MAX_TEXT_SCALE = 1.3;

export function measureGrid(width) {
  const columns = Math.max(MIN_COLUMNS, Math.floor(width / ROOMY_TILE_WIDTH));
  const columnWidth = (width - 2 * spacing.gutter + spacing.gap) / columns;
  const tileWidth = columnWidth - spacing.gap;
  const tileHeight = Math.round(tileWidth / TILE_ASPECT);

  return {
    columns,
    tileSize: { width: tileWidth, height: tileHeight },
    headingHeight: HEADING_HEIGHT,
    rowHeight: tileHeight + spacing.gap,
    columnAt: (x) =>
      Math.max(0, Math.floor((x - spacing.gutter) / columnWidth)),
  };
}
