const WEAKEST_RSSI_FOR_BAR = [-Infinity, -85, -72, -60];

const barsFor = (rssi) =>
  WEAKEST_RSSI_FOR_BAR.filter((weakest) => rssi >= weakest).length;

/**
 * Adds a sighting to the list. Cameras keep their places, so that none moves
 * under a thumb, and the same list comes back if nothing visible has changed.
 */
export function withSighting(cameras, sighting) {
  const seen = { ...sighting, bars: barsFor(sighting.rssi) };
  const listed = cameras.find(({ serial }) => serial === seen.serial);
  if (!listed) return [...cameras, seen];

  const isSame = ["bars", "name", "address"].every(
    (key) => listed[key] === seen[key],
  );
  if (isSame) return cameras;
  return cameras.map((camera) => (camera === listed ? seen : camera));
}
