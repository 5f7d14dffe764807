import { use } from "react";
import { ProjectionContext } from "./projection.js";

export default function Circle({ center, radius, strokeColor, fillColor }) {
  const { pointOf, pointsPerMetre } = use(ProjectionContext);
  const { x, y } = pointOf(center);
  return (
    <circle
      data-testid="map-circle"
      cx={x}
      cy={y}
      r={radius * pointsPerMetre}
      stroke={strokeColor}
      fill={fillColor}
    />
  );
}
