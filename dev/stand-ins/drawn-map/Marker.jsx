import { use } from "react";
import { ProjectionContext } from "./projection.js";
import useDrag from "./useDrag.js";

const PIN = "M0 0C-4-10-14-16-14-26a14 14 0 0 1 28 0C14-16 4-10 0 0z";

export default function Marker({ coordinate, pinColor, draggable, onDragEnd }) {
  const { pointOf, coordinateOf } = use(ProjectionContext);
  const { x, y } = pointOf(coordinate);
  const { offset, handlers } = useDrag((moved) => {
    const dropped = coordinateOf({ x: x + moved.x, y: y + moved.y });
    onDragEnd({ nativeEvent: { coordinate: dropped } });
  });

  return (
    <g
      data-testid="map-pin"
      transform={`translate(${x + offset.x} ${y + offset.y})`}
      {...(draggable && handlers)}
    >
      <ellipse rx={6} ry={2.5} opacity={0.6} />
      <path d={PIN} fill={pinColor} />
      <circle cy={-26} r={5} opacity={0.8} />
    </g>
  );
}
