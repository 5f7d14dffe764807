import { createContext } from "react";

const METRES_PER_DEGREE = 111_320;

export const ProjectionContext = createContext(null);

/** Between coordinates and points on the screen, counted from the map's middle. */
export function createProjection(centre, latitudeDelta, height) {
  const perLatitude = height / latitudeDelta;
  // A whole degree, so that the ground does not shear while it is panned.
  const parallel = (Math.trunc(centre.latitude) * Math.PI) / 180;
  const perLongitude = perLatitude * Math.cos(parallel);

  return {
    pointsPerMetre: perLatitude / METRES_PER_DEGREE,
    pointOf: ({ latitude, longitude }) => ({
      x: (longitude - centre.longitude) * perLongitude,
      y: (centre.latitude - latitude) * perLatitude,
    }),
    coordinateOf: ({ x, y }) => ({
      latitude: centre.latitude - y / perLatitude,
      longitude: centre.longitude + x / perLongitude,
    }),
  };
}
