import { groupByVisit } from "./days.js";

/** The last section whose `edge` is not past `value`. */
function findSection(sections, edge, value) {
  let low = 0;
  let high = sections.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (sections[middle][edge] <= value) low = middle;
    else high = middle - 1;
  }
  return sections[low];
}

function placeDays(days, { byVisit, columns, headingHeight, rowHeight }) {
  const end = { top: 0, row: 0, tile: 0 };
  const sections = days.map((day) => {
    const visits = byVisit ? groupByVisit(day.files) : null;
    const tileCount = (visits ?? day.files).length;
    const tileRows = Math.ceil(tileCount / columns);
    const start = { top: end.top, firstRow: end.row, firstTile: end.tile };
    end.top += headingHeight + tileRows * rowHeight;
    end.row += 1 + tileRows;
    end.tile += tileCount;
    return { ...day, ...start, visits, bottom: end.top };
  });
  return { sections, height: end.top, rowCount: end.row };
}

/** A tile is the files that it stands for: one, or a whole visit. */
function tilesOf({ visits, files }, from, to) {
  if (visits) return visits.slice(from, to);
  return files.slice(from, to).map((file) => [file]);
}

/**
 * Where everything in the grid lies. Each day is a section: a heading row, then
 * rows of tiles. The days' counts alone fix every position, and a row is made
 * only when asked for, so scrolling costs the same on a card of any size.
 */
export function layOutDays(days, metrics) {
  const { columns, headingHeight, rowHeight } = metrics;
  const { sections, height, rowCount } = placeDays(days, metrics);

  const sectionAt = (y) => findSection(sections, "top", y);

  function row(index) {
    const section = findSection(sections, "firstRow", index);
    const line = index - section.firstRow - 1;
    if (line < 0) return { index, section, top: section.top, tiles: null };

    const from = line * columns;
    return {
      index,
      section,
      top: section.top + headingHeight + line * rowHeight,
      firstTile: section.firstTile + from,
      tiles: tilesOf(section, from, from + columns),
    };
  }

  /** The number of the row at a height, or of the nearest row. */
  function rowIndexAt(y) {
    const section = sectionAt(y);
    const belowHeading = y - section.top - headingHeight;
    if (belowHeading < 0) return section.firstRow;
    const line = Math.floor(belowHeading / rowHeight);
    return Math.min(section.firstRow + 1 + line, rowCount - 1);
  }

  /** The number of the tile at a point. A gap counts as the tile before it; a heading is null. */
  function tileIndexAt(column, y) {
    const { tiles, firstTile } = row(rowIndexAt(y));
    return tiles && firstTile + Math.min(column, tiles.length - 1);
  }

  /** The files of two tiles and of every tile between them, in either order. */
  function filesBetween(oneTile, otherTile) {
    const from = Math.min(oneTile, otherTile);
    const to = Math.max(oneTile, otherTile) + 1;
    return sections
      .filter(({ firstTile }) => firstTile < to)
      .flatMap((section) => {
        const start = Math.max(0, from - section.firstTile);
        return tilesOf(section, start, to - section.firstTile).flat();
      });
  }

  /** The top of the row that shows a file, or null if none does. */
  function topOf(file) {
    const section = sections.find(({ files }) => files.includes(file));
    if (!section) return null;
    const tile = section.visits
      ? section.visits.findIndex((visit) => visit.includes(file))
      : section.files.indexOf(file);
    return row(section.firstRow + 1 + Math.floor(tile / columns)).top;
  }

  return {
    height,
    rowCount,
    sectionAt,
    row,
    rowIndexAt,
    tileIndexAt,
    filesBetween,
    topOf,
  };
}

/**
 * The scroll position that keeps the same pictures in view after files came or
 * went above them. At the very top it stays, so that a new capture shows.
 */
export function keepPlace(y, before, after) {
  if (y <= 0 || before.height === 0) return y;
  const index = before.rowIndexAt(y);
  const row = before.row(before.row(index).tiles ? index : index + 1);
  const newTop = after.topOf(row.tiles[0][0]);
  return newTop === null ? y : y + newTop - row.top;
}
