// The globe as bands of latitude, each cut into cells about 33 m square.
// Cells are numbered from the south pole, west to east.

const BAND_COUNT = 600_000;
const CELLS_AT_EQUATOR = 2 * BAND_COUNT;

// Bhaskara's rational sine, within 2% of the true one. Math.sin may differ in
// its last bit between engines, which would renumber the cells.
function cellsInBand(band) {
  const fromPole = (band + 0.5) / BAND_COUNT;
  const spread = fromPole * (1 - fromPole);
  const sine = (16 * spread) / (5 - 4 * spread);
  return Math.round(CELLS_AT_EQUATOR * sine);
}

const firstCells = new Float64Array(BAND_COUNT + 1);
for (let band = 0; band < BAND_COUNT; band += 1) {
  firstCells[band + 1] = firstCells[band] + cellsInBand(band);
}

export const CELL_COUNT = firstCells[BAND_COUNT];

function bandOf(cell) {
  let low = 0;
  let high = BAND_COUNT;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (firstCells[middle] <= cell) low = middle;
    else high = middle;
  }
  return low;
}

export function cellAt(lat, lng) {
  const northward = (lat + 90) / 180;
  const eastward = (lng + 180) / 360;
  const band = Math.min(Math.floor(northward * BAND_COUNT), BAND_COUNT - 1);
  const columns = cellsInBand(band);
  return firstCells[band] + (Math.floor(eastward * columns) % columns);
}

export function centreOfCell(cell) {
  const band = bandOf(cell);
  const column = cell - firstCells[band];
  return {
    lat: ((band + 0.5) / BAND_COUNT) * 180 - 90,
    lng: ((column + 0.5) / cellsInBand(band)) * 360 - 180,
  };
}
